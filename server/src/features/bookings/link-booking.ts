import { HOUR_MS } from '@vos/domain/values/duration';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { consumeRateLimit, refundRateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { lockCustomer, type Customer } from '../auth/lock-customer';
import { users } from '../auth/tables';
import { claimVehicle } from '../vehicles/claim-vehicle';
import { vehicles } from '../vehicles/tables';
import { bookings } from './tables';

const MAX_FAILURES_PER_HOUR = 10;

async function claimBooking(
  tx: Queryable,
  customer: Customer,
  booking: typeof bookings.$inferSelect,
) {
  const isLinkedElsewhere = booking.userId !== null && booking.userId !== customer.id;
  if (booking.registeredPhone !== customer.phone || isLinkedElsewhere)
    return new ApiError('BOOKING_PHONE_MISMATCH');

  await tx.update(bookings).set({ userId: customer.id }).where(eq(bookings.id, booking.id));
  await tx
    .update(users)
    .set({ name: booking.customerName })
    .where(and(eq(users.id, customer.id), eq(users.name, '')));

  const vehicleId =
    booking.vehicleId && (await claimVehicle(tx, customer, eq(vehicles.id, booking.vehicleId)));
  return { bookingId: booking.id, vehicleId };
}

async function claimReference(tx: Queryable, customer: Customer, typedReference: string) {
  const reference = sql`normalize_reference(${normalizeTypedText(typedReference)})`;

  const [booking] = await tx
    .select()
    .from(bookings)
    .where(sql`normalize_reference(${bookings.bookingNo}) = ${reference}`)
    .for('no key update');
  if (booking) return claimBooking(tx, customer, booking);

  // Anyone can read a plate, so another customer's vehicle is reported as unknown.
  const hasReference = sql`(normalize_reference(${vehicles.regNo}) = ${reference} OR ${vehicles.vin} = ${reference})`;
  const vehicleId = await claimVehicle(tx, customer, hasReference);
  return vehicleId ? { bookingId: null, vehicleId } : new ApiError('REFERENCE_NOT_FOUND');
}

export async function linkBooking(
  { db }: Context,
  { userId, body, now }: RouteRequest<'POST /bookings/link'>,
) {
  const failureLimit = {
    key: `link:${userId}`,
    maxCount: MAX_FAILURES_PER_HOUR,
    windowMs: HOUR_MS,
  };

  const result = await runTransaction(db, async (tx) => {
    const customer = await lockCustomer(tx, userId);
    await consumeRateLimit(tx, failureLimit, now);
    const claim = await claimReference(tx, customer, body.reference);
    if (!(claim instanceof ApiError)) await refundRateLimit(tx, failureLimit);
    return claim;
  });

  // Thrown after the commit, so that the failure stays counted.
  if (result instanceof ApiError) throw result;
  return result;
}
