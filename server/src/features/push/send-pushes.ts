import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { PushMessage } from '../../ports/push-sender';
import { users } from '../auth/tables';
import { renderNotification } from '../notifications/render-notification';
import { notifications } from '../notifications/tables';
import { queueReceiptCheck, type Ticket } from './check-push-receipts';
import { recordPushFailure } from './record-push-failure';

/** Fails a job so that it is retried. */
export class PushDeferredError extends Error {
  constructor(messageCount: number) {
    super(`The push provider deferred ${messageCount} of the messages`);
  }
}

function buildMessage(
  notification: typeof notifications.$inferSelect,
  user: typeof users.$inferSelect,
): PushMessage | undefined {
  const { category, title, body, data } = renderNotification(notification, user.language);
  if (!user.pushToken || user.mutedCategories.includes(category)) return undefined;
  const priority = notification.isUrgent ? 'high' : 'normal';
  return { to: user.pushToken, title, body, data, priority };
}

/** Omits a notification that is muted, has no token to go to, or cannot be rendered. */
async function loadPushes({ db, logger }: Context, notificationIds: string[]) {
  const rows = await db
    .select({ notification: notifications, user: users })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(inArray(notifications.id, notificationIds))
    .orderBy(notifications.createdAt);

  return rows.flatMap(({ notification, user }) => {
    try {
      const message = buildMessage(notification, user);
      return message ? [{ notificationId: notification.id, message }] : [];
    } catch (error) {
      logger.error({ err: error, kind: notification.kind }, 'push not rendered');
      return [];
    }
  });
}

/** Pushes the notifications in one provider call, and returns the ids of those to retry. */
export async function sendPushes(context: Context, notificationIds: string[]): Promise<string[]> {
  if (!context.pushSender) return [];
  const pushes = await loadPushes(context, notificationIds);
  if (pushes.length === 0) return [];

  const results = await context.pushSender.sendMessages(pushes.map(({ message }) => message));

  const tickets: Ticket[] = [];
  const deferredIds: string[] = [];
  for (const [index, { notificationId, message }] of pushes.entries()) {
    const result = results[index];
    if (!result || result.status === 'deferred') deferredIds.push(notificationId);
    else if (result.status === 'accepted') tickets.push({ id: result.ticketId, to: message.to });
    else await recordPushFailure(context, message.to, result);
  }
  await queueReceiptCheck(context, { tickets, attempt: 1 });
  return deferredIds;
}
