import { createPool } from '@vos/server/db/database';
import { getDatabaseName, getSiblingDatabaseUrl } from '../../../dev/database/prepare-database';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function runDuringOutage(work) {
  const name = getDatabaseName(backend.settings.DATABASE_URL);
  const maintenance = createPool(getSiblingDatabaseUrl('postgres'));
  await maintenance.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await maintenance.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  try {
    return await work();
  } finally {
    await maintenance.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await maintenance.end();
  }
}

test('an outage is 503 on reads, writes and sign-in, never 401', async () => {
  const customer = await signInCustomer(backend);

  const responses = await runDuringOutage(() =>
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

  await runDuringOutage(() => customer.get('/home'));

  expect((await customer.get('/home')).status).toBe(200);
});
