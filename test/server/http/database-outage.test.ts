import { signInCustomer } from '../../support/customers';
import { runDuringOutage } from '../../support/database-outage';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

test('an outage is 503 on reads, writes and sign-in, never 401', async () => {
  const customer = await signInCustomer(backend);

  const responses = await runDuringOutage(backend, () =>
    Promise.all([
      customer.get('/home'),
      customer.patch('/me', {}),
      customer.post('/auth/code', { phone: '9800000001' }),
    ]),
  );

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503]);
});

test('the session works again after an outage', async () => {
  const customer = await signInCustomer(backend);

  await runDuringOutage(backend, () => customer.get('/home'));

  expect((await customer.get('/home')).status).toBe(200);
});
