/** Queues `count` notifications for the customer in one transaction. */
export function queueNotifications(backend, customer, fields = {}) {
  const { count = 1, kind = 'STAGE_CHANGED', isUrgent = false } = fields;
  return backend.admin.query(
    `SELECT notify_customer($1, $2, gen_random_uuid(), '{"model": "Shikhar", "stage": "READY"}', $3)
     FROM generate_series(1, $4)`,
    [customer.id, kind, isUrgent, count],
  );
}

export async function readPushToken(backend, customer) {
  const { rows } = await backend.admin.query('SELECT push_token FROM users WHERE id = $1', [
    customer.id,
  ]);
  return rows[0].push_token;
}
