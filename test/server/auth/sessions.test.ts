import { DAY_MS } from '@vos/domain/values/duration';
import { generatePhone, signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function getStatusAfterDays(customer, dayCount) {
  backend.clock.advanceBy(dayCount * DAY_MS);
  return (await customer.get('/me')).status;
}

test('the token is not stored', async () => {
  const customer = await signInCustomer(backend);

  const { rows } = await backend.admin.query('SELECT * FROM sessions WHERE user_id = $1', [
    customer.id,
  ]);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(customer.token);
});

test('signing out ends that session alone', async () => {
  const firstDevice = await signInCustomer(backend);
  const secondDevice = await signInCustomer(backend, { phone: firstDevice.phone });

  await firstDevice.delete('/auth/session');

  expect([(await firstDevice.get('/me')).status, (await secondDevice.get('/me')).status]).toEqual([
    401, 200,
  ]);
});

test('a session ends after 90 days without use', async () => {
  expect(await getStatusAfterDays(await signInCustomer(backend), 90)).toBe(401);
});

test('use extends a session, to a year at most', async () => {
  const customer = await signInCustomer(backend);
  const statuses = [];

  for (const dayCount of [89, 89, 89, 89, 8, 1])
    statuses.push(await getStatusAfterDays(customer, dayCount));

  expect(statuses).toEqual([200, 200, 200, 200, 200, 401]);
});

test.each([
  ['change', generatePhone()],
  ['detach', null],
])("sessions end when staff %s the customer's number", async (_, phone) => {
  const customer = await signInCustomer(backend);

  await backend.staff.query('UPDATE users SET phone = $2 WHERE id = $1', [customer.id, phone]);

  expect((await customer.get('/me')).status).toBe(401);
});
