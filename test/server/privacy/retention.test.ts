import { DAY_MS, HOUR_MS } from '@vos/domain/values/duration';
import { buildCrashReport } from '../../support/builders/crash-reports';
import { signInCustomer, subscribeToPushes } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

beforeEach(async () => {
  await backend.admin.query(`
    DELETE FROM users;
    DELETE FROM one_time_codes;
    DELETE FROM rate_limit_counters;
    DELETE FROM crash_reports`);
  backend.clock.freezeAt(Date.now());
  const customer = await signInCustomer(backend);
  await subscribeToPushes(backend, customer);
  await customer.post('/crash-reports', buildCrashReport());
});

async function countRowsAfterPurge(source, delayMs) {
  backend.clock.advanceBy(delayMs);
  await backend.runTask('purge_expired_records');
  return (await backend.admin.query(`SELECT FROM ${source}`)).rowCount;
}

test.each([
  ['rate_limit_counters', HOUR_MS],
  ['one_time_codes', DAY_MS],
  ['crash_reports', 30 * DAY_MS],
  ['sessions', 90 * DAY_MS],
  ['users WHERE push_token IS NOT NULL', 90 * DAY_MS],
])('rows of %s last exactly %i ms', async (source, retentionMs) => {
  expect(await countRowsAfterPurge(source, retentionMs)).toBeGreaterThan(0);
  expect(await countRowsAfterPurge(source, 1)).toBe(0);
});

test('a backlog larger than one batch is purged in one run', async () => {
  await backend.admin.query(`
    INSERT INTO rate_limit_counters
    SELECT index, 1, now() - interval '1 day' FROM generate_series(1, 10001) AS index`);
  expect(await countRowsAfterPurge('rate_limit_counters', DAY_MS)).toBe(0);
});
