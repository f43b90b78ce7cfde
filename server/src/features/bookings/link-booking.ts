import { HOUR_MS } from '@vos/domain/values/duration';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { consumeRateLimit, refundRateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { users } from '../auth/tables';
import { claimVehicle, type Claimant } from '../vehicles/claim-vehicle';
import { vehicles } from '../vehicles/tables';
import { bookings } from './tables';

const MAX_FAILURES_PER_HOUR = 10;

async function lockClaimant(tx: Queryable, userId: string): Promise<Claimant> {
  const [user] = await tx
    .select({ phone: users.phone })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user?.phone) throw new ApiError('UNAUTHENTICATED');
  return { id: userId, phone: user.phone };
}

async function claimBooking(
  tx: Queryable,
  claimant: Claimant,
  booking: typeof bookings.$inferSelect,
) {
  const isLinkedElsewhere = booking.userId !== null && booking.userId !== claimant.id;
  if (booking.registeredPhone !== claimant.phone || isLinkedElsewhere)
    throw new ApiError('BOOKING_PHONE_MISMATCH');

  await tx.update(bookings).set({ userId: claimant.id }).where(eq(bookings.id, booking.id));
  await tx
    .update(users)
    .set({ name: booking.customerName })
    .where(and(eq(users.id, claimant.id), eq(users.name, '')));

  const vehicleId =
    booking.vehicleId && (await claimVehicle(tx, claimant, eq(vehicles.id, booking.vehicleId)));
  return { bookingId: booking.id, vehicleId };
}

export async function linkBooking(
  { db }: Context,
  { userId, body, now }: RouteRequest<'POST /bookings/link'>,
) {
  // Counted beforehand and refunded by the transaction, so that parallel guesses count too.
  const failureLimit = {
    key: `link:${userId}`,
    maxCount: MAX_FAILURES_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await consumeRateLimit(db, failureLimit, now);

  return runTransaction(db, async (tx) => {
    const claimant = await lockClaimant(tx, userId);
    await refundRateLimit(tx, failureLimit);
    const reference = sql`normalize_reference(${normalizeTypedText(body.reference)})`;

    const [booking] = await tx
      .select()
      .from(bookings)
      .where(sql`normalize_reference(${bookings.bookingNo}) = ${reference}`)
      .for('no key update');
    if (booking) return claimBooking(tx, claimant, booking);

    // Anyone can read a plate, so another customer's vehicle is reported as unknown.
    const hasReference = sql`(normalize_reference(${vehicles.regNo}) = ${reference} OR ${vehicles.vin} = ${reference})`;
    const vehicleId = await claimVehicle(tx, claimant, hasReference);
    if (!vehicleId) throw new ApiError('REFERENCE_NOT_FOUND');
    return { bookingId: null, vehicleId };
  });
}
