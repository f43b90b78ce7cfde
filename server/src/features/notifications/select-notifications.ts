import type { Notification } from '@vos/domain/notifications/contract';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne, selectPage } from '../../db/json';
import { users } from '../auth/tables';
import { renderNotification } from './render-notification';
import { notifications } from './tables';

const notificationJson = buildJsonObject({
  id: notifications.id,
  kind: notifications.kind,
  targetId: notifications.targetId,
  params: notifications.params,
  createdAt: notifications.createdAt,
  isRead: sql<boolean>`${notifications.readAt} IS NOT NULL`,
  language: users.language,
});

function buildOwnNotificationClauses(userId: SQLWrapper) {
  return sql`
    FROM ${notifications}
    JOIN ${users} ON ${users.id} = ${notifications.userId}
    WHERE ${notifications.userId} = ${userId}`;
}

export function selectNotificationPage(userId: SQLWrapper) {
  return selectPage(
    notificationJson,
    sql`${buildOwnNotificationClauses(userId)} ORDER BY ${notifications.createdAt} DESC`,
  );
}

export function selectNotification(userId: SQLWrapper) {
  return selectOne(
    notificationJson,
    sql`${buildOwnNotificationClauses(userId)} AND ${notifications.id} = ${sql.placeholder('id')}`,
  );
}

export function toNotification(row: typeof notificationJson._.type): Notification {
  const { id, createdAt, isRead, language } = row;
  return { id, createdAt, isRead, ...renderNotification(row, language) };
}
