import { DAY_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import { lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { serviceSlots, waitingListEntries } from './tables';

const RETENTION_MS = 90 * DAY_MS;

/** Deletes old slots and their waiting list entries. Appointments are kept. */
export async function deletePastSlots({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - RETENTION_MS);
  await db.delete(serviceSlots).where(lt(serviceSlots.start, cutoff));
  await db.delete(waitingListEntries).where(lt(waitingListEntries.day, toIndiaDate(cutoff)));
}
