import { DAY_MS } from '@vos/domain/values/duration';
import { lt } from 'drizzle-orm';
import type { Context } from '../../context';
import { pendingPushes } from './tables';

/** Deletes the pushes of batches that ran out of attempts. Their notifications stay in the inbox. */
export async function deleteAbandonedPushes({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - DAY_MS);
  await db.delete(pendingPushes).where(lt(pendingPushes.createdAt, cutoff));
}
