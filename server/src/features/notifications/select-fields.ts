import { sql, type SQLWrapper } from 'drizzle-orm';
import { notifications } from './tables';

export function selectHomeNotificationFields(userId: SQLWrapper) {
  return {
    hasUnreadNotifications: sql<boolean>`EXISTS (
      SELECT FROM ${notifications}
      WHERE ${notifications.userId} = ${userId} AND ${notifications.readAt} IS NULL)`,
  };
}
