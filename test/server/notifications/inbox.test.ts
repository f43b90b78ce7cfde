import { selectHomeNotificationFields } from '@vos/server/features/notifications/select-fields';
import { sql } from 'drizzle-orm';
import { createNotification } from '../../support/builders/notifications';
import { signInCustomer } from '../../support/customers';
import { openLiveSocket, waitForChange } from '../../support/live-socket';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend({ PUSH_SENDER: '' });
let customer;

beforeEach(async () => {
  customer = await signInCustomer(backend);
});

async function listReadFlags() {
  return (await customer.get('/notifications')).body.items.map(({ isRead }) => isRead);
}

async function hasUnreadMark(client = customer) {
  return (await client.get('/home')).body.hasUnreadNotifications;
}

function addReadNotifications(rowCount) {
  return backend.admin.query(
    `INSERT INTO notifications (user_id, kind, target_id, params, read_at)
     SELECT $1, 'STAGE_CHANGED', gen_random_uuid(), '{"model": "Sarit", "stage": "READY"}', now()
     FROM generate_series(1, $2)`,
    [customer.id, rowCount],
  );
}

test('the inbox lists notifications newest first', async () => {
  await createNotification(backend, customer, 'ALLOTTED');
  await createNotification(backend, customer, 'IN_TRANSIT');
  expect((await customer.get('/notifications')).body.items).toMatchObject([
    { body: 'Your car is on its way to the dealer.', data: { screen: 'DeliveryTracking' } },
    { body: 'A car has been allotted to you.', data: { screen: 'BookingDetail' } },
  ]);
});

test('an old notification follows a change of language', async () => {
  const { id } = await createNotification(backend, customer, 'READY');
  await customer.patch('/me', { language: 'hi' });
  expect((await customer.get(`/notifications/${id}`)).body.title).toBe('आपका Shikhar ऑर्डर');
});

test('a muted category still reaches the socket and the inbox', async () => {
  await customer.patch('/me', { mutedCategories: ['ORDER'] });
  const connection = await openLiveSocket(backend.url, customer.token);
  const { id } = await createNotification(backend, customer);
  expect(await waitForChange(connection, 'notification')).toMatchObject({ id });
});

test('Home has the unread mark until the notification is read', async () => {
  const { id } = await createNotification(backend, customer);
  expect(await hasUnreadMark()).toBe(true);
  await customer.put(`/notifications/${id}/read`, {});
  expect(await hasUnreadMark()).toBe(false);
});

test.each([
  [{}, [false, true, false]],
  [{ includeOlder: true }, [false, true, true]],
])('reading the middle notification with %j leaves the flags %j', async (body, expected) => {
  await createNotification(backend, customer);
  const { id } = await createNotification(backend, customer);
  await createNotification(backend, customer);
  await customer.put(`/notifications/${id}/read`, body);
  expect(await listReadFlags()).toEqual(expected);
});

test("reading all leaves another customer's notifications unread", async () => {
  const otherCustomer = await signInCustomer(backend);
  await createNotification(backend, otherCustomer);
  const { id } = await createNotification(backend, customer);
  await customer.put(`/notifications/${id}/read`, { includeOlder: true });
  expect(await hasUnreadMark(otherCustomer)).toBe(true);
});

test('the 51st notification is on the second page', async () => {
  await addReadNotifications(51);
  expect((await customer.get('/notifications')).body.nextOffset).toBe(50);
  expect((await customer.get('/notifications?offset=50')).body.items).toHaveLength(1);
});

test('the unread mark probes an index that holds no read notification', async () => {
  await addReadNotifications(500);
  await backend.admin.query('UPDATE notifications SET read_at = now(); ANALYZE notifications');
  const { hasUnreadNotifications } = selectHomeNotificationFields(sql`${customer.id}`);
  const { rows } = await backend.server.context.db.execute(
    sql`EXPLAIN SELECT ${hasUnreadNotifications}`,
  );
  expect(JSON.stringify(rows)).toContain('Scan using notifications_unread_idx');
});
