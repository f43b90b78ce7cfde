import { listBookableDays } from '@vos/domain/service/booking-window';
import { DAY_MS } from '@vos/domain/values/duration';
import { addDaysToDate, getStartOfIndiaDay } from '@vos/domain/values/india-time';
import { and, eq, gte, lt, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { matchIdempotencyKey } from '../../db/idempotency';
import { getOnlyRow } from '../../db/rows';
import { ApiError } from '../../http/api-error';
import { consumeRateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { lockCustomer } from '../auth/lock-customer';
import { lockOwnVehicle } from '../vehicles/lock-own-vehicle';
import { slotHasRoom } from './select-slots';
import {
  serviceCentres as centres,
  serviceSlots as slots,
  waitingListEntries as entries,
} from './tables';
import { waitingListEntryFields } from './waiting-list-entry-fields';

type JoinRequest = RouteRequest<'POST /waiting-list-entries'>;

const MAX_ENTRIES_PER_DAY = 30;

async function findExistingEntry(tx: Queryable, request: JoinRequest) {
  const { userId, body } = request;
  const isDuplicate = and(
    eq(entries.userId, userId),
    eq(entries.vehicleId, body.vehicleId),
    eq(entries.centreId, body.centreId),
    eq(entries.day, body.day),
    entries.isWaiting,
  );
  const [entry] = await tx
    .select(waitingListEntryFields)
    .from(entries)
    .where(or(matchIdempotencyKey(entries, request), isDuplicate));
  return entry;
}

// The locks make a concurrent cancellation wait, so that its trigger finds the new entry.
async function requireFullDay(tx: Queryable, { body }: JoinRequest): Promise<void> {
  const daySlots = await tx
    .select({ hasRoom: slotHasRoom })
    .from(slots)
    .where(
      and(
        eq(slots.centreId, body.centreId),
        gte(slots.start, getStartOfIndiaDay(body.day)),
        lt(slots.start, getStartOfIndiaDay(addDaysToDate(body.day, 1))),
      ),
    )
    .orderBy(slots.start)
    .for('share');
  if (daySlots.some(({ hasRoom }) => hasRoom)) throw new ApiError('DAY_HAS_ROOM');
}

export function joinWaitingList({ db }: Context, request: JoinRequest) {
  const { userId, body, idempotencyKey, now } = request;
  const limit = { key: `waiting-list:${userId}`, maxCount: MAX_ENTRIES_PER_DAY, windowMs: DAY_MS };

  return runTransaction(db, async (tx) => {
    await lockCustomer(tx, userId);
    const existingEntry = await findExistingEntry(tx, request);
    if (existingEntry) return existingEntry;

    await lockOwnVehicle(tx, userId, body.vehicleId);
    if (!(await tx.$count(centres, eq(centres.id, body.centreId)))) throw new ApiError('NOT_FOUND');
    if (!listBookableDays(now).includes(body.day)) throw new ApiError('OUTSIDE_BOOKING_WINDOW');
    await requireFullDay(tx, request);
    await consumeRateLimit(tx, limit, now);
    return tx
      .insert(entries)
      .values({ ...body, userId, idempotencyKey })
      .returning(waitingListEntryFields)
      .then(getOnlyRow);
  });
}
