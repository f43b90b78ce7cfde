import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { waitingListEntries as entries } from './tables';

export async function leaveWaitingList(
  { db }: Context,
  { userId, params }: RouteRequest<'DELETE /waiting-list-entries/:id'>,
): Promise<void> {
  const [entry] = await db
    .update(entries)
    .set({ isWaiting: false })
    .where(and(eq(entries.id, params.id), eq(entries.userId, userId)))
    .returning({ id: entries.id });
  requireFound(entry);
}
