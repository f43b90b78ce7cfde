import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { notifications } from './tables';

/** Bounded by `params.id`, so that a notification which the customer has not seen stays unread. */
export async function markNotificationsRead(
  { db }: Context,
  { userId, params, body, now }: RouteRequest<'PUT /notifications/:id/read'>,
): Promise<void> {
  const isOwn = eq(notifications.userId, userId);
  const hasId = eq(notifications.id, params.id);
  const createdAtQuery = db
    .select({ createdAt: notifications.createdAt })
    .from(notifications)
    .where(and(isOwn, hasId));
  const [notification] = await createdAtQuery;
  requireFound(notification);

  // Compared with a subquery, because a `Date` would lose the column's microseconds.
  const isSelected = body.includeOlder ? lte(notifications.createdAt, createdAtQuery) : hasId;
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(isOwn, isNull(notifications.readAt), isSelected));
}
