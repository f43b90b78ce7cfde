import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../auth/tables';
import { renderNotification } from '../notifications/render-notification';
import { notifications } from '../notifications/tables';
import { clearPushToken } from './clear-push-token';

export async function sendPush({ db, pushSender }: Context, notificationId: string): Promise<void> {
  if (!pushSender) return;
  const [row] = await db
    .select({ notification: notifications, user: users })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(eq(notifications.id, notificationId));
  if (!row?.user.pushToken) return;

  const { category, ...content } = renderNotification(row.notification, row.user.language);
  if (row.user.mutedCategories.includes(category)) return;

  const priority = row.notification.isUrgent ? 'high' : 'normal';
  const [result] = await pushSender.sendMessages([
    { to: row.user.pushToken, priority, ...content },
  ]);
  if (result?.status === 'device-not-registered') await clearPushToken(db, row.user.pushToken);
}
