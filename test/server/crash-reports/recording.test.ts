import { HOUR_MS } from '@vos/domain/values/duration';
import { listCrashReports } from '@vos/server/features/crash-reports/list-crash-reports';
import { createApiClient } from '../../support/api-client';
import { buildCrashReport } from '../../support/builders/crash-reports';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

beforeEach(() => backend.admin.query('DELETE FROM crash_reports; DELETE FROM rate_limit_counters'));

function sendReport(report = buildCrashReport()) {
  return createApiClient(backend.url).post('/crash-reports', report);
}

function listReports(options = {}) {
  return listCrashReports(backend.server.context.db, { since: new Date(0), limit: 99, ...options });
}

test('a report is stored without a session', async () => {
  const report = buildCrashReport();
  await sendReport(report);
  expect(await listReports()).toMatchObject([
    { ...report, occurredAt: new Date(report.occurredAt) },
  ]);
});

test('a report that is sent twice is stored once', async () => {
  const report = buildCrashReport();
  const responses = await Promise.all([sendReport(report), sendReport(report)]);
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  expect(await listReports()).toHaveLength(1);
});

test('a field that is not listed is dropped', async () => {
  const entry = { at: '2027-01-31T10:00:00.000Z', name: 'SignIn' };
  await sendReport(buildCrashReport({ trail: [{ ...entry, phone: '+919800000001' }] }));
  expect((await listReports())[0].trail).toEqual([entry]);
});

test.each([
  { code: 'No customer 9800000001' },
  { appVersion: '9800000001' },
  { trail: [{ at: '2027-01-31T10:00:00.000Z', name: 'GET /service-centres?lat=18.559' }] },
  { occurredAt: '0000-01-01T00:00:00.000Z' },
  { occurredAt: '2016-12-31T23:59:60Z' },
])('a report with %j is refused', async (fields) => {
  expect((await sendReport(buildCrashReport(fields))).status).toBe(400);
});

test('a report over 16 KB is refused', async () => {
  expect((await sendReport(buildCrashReport({ padding: 'a'.repeat(16_384) }))).status).toBe(413);
});

test('an address can send 60 reports an hour', async () => {
  for (let index = 0; index < 60; index += 1) await sendReport();
  expect((await sendReport()).status).toBe(429);
  expect(await listReports()).toHaveLength(60);
});

test('all addresses together can send 2,000 reports an hour', async () => {
  await sendReport();
  await backend.admin.query(
    `UPDATE rate_limit_counters SET hit_count = 1999 WHERE key = 'crash-report'`,
  );
  expect([(await sendReport()).status, (await sendReport()).status]).toEqual([204, 429]);
});

test('the list is newest first, within `since` and `limit`', async () => {
  backend.clock.freezeAt(Date.now());
  for (const code of ['First', 'Second', 'Third']) {
    backend.clock.advanceBy(HOUR_MS);
    await sendReport(buildCrashReport({ code }));
  }
  const since = new Date(backend.clock.now() - HOUR_MS);
  expect(await listReports({ since })).toMatchObject([{ code: 'Third' }, { code: 'Second' }]);
  expect(await listReports({ limit: 1 })).toMatchObject([{ code: 'Third' }]);
});
