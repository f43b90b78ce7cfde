import { renderNotification } from '@vos/server/features/notifications/render-notification';

/** The customer's stored notifications of `kind` as they are shown, oldest first. */
export async function listNotificationsOfKind(backend, customer, kind, language = 'en') {
  const { rows } = await backend.admin.query(
    `SELECT kind, params, target_id AS "targetId"
     FROM notifications
     WHERE user_id = $1 AND kind = $2
     ORDER BY created_at`,
    [customer.id, kind],
  );
  return rows.map((row) => renderNotification(row, language));
}
