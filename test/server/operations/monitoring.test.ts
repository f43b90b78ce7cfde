import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../support/api-client';
import { signInCustomer } from '../../support/customers';
import { runDuringOutage } from '../../support/database-outage';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const backend = setUpBackend({ METRICS_PORT: '0' });

const getPath = (path) => createApiClient(backend.url).get(path);
const readMetrics = async () => (await fetch(backend.server.metricsUrl)).text();

async function readHealth() {
  const [live, ready] = await Promise.all([getPath('/health/live'), getPath('/health/ready')]);
  return { live: live.status, ready: ready.status };
}

test('a running server is live and ready', async () => {
  expect(await readHealth()).toEqual({ live: 200, ready: 200 });
});

test.each(['/app-config', '/me', '/unknown'])('%s has the security headers', async (path) => {
  const { headers } = await getPath(path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
  });
});

test("a response's request id finds its log line", async () => {
  const requestId = (await getPath('/app-config')).headers.get('x-request-id');

  const line = await waitUntil(() => backend.logLines.find((text) => text.includes(requestId)));

  expect(JSON.parse(line)).toMatchObject({ reqId: requestId, route: '/app-config', status: 200 });
});

test('metrics count requests by route pattern', async () => {
  const customer = await signInCustomer(backend);

  await customer.get(`/bookings/${randomUUID()}`);
  await customer.get(`/bookings/${randomUUID()}`);

  expect(await readMetrics()).toContain(
    'http_request_duration_seconds_count{method="GET",route="/bookings/:id",status="404"} 2',
  );
});

test('metrics show how long the oldest due job has waited', async () => {
  await backend.admin.query(
    `SELECT graphile_worker.add_job('unhandled', run_at => now() - interval '600 seconds')`,
  );

  expect(await readMetrics()).toMatch(/^job_delay_seconds 6\d\d/m);
});

test('metrics are not on the public port', async () => {
  expect((await getPath('/metrics')).status).toBe(404);
});

test('during a database outage the server is live but not ready', async () => {
  expect(await runDuringOutage(backend, readHealth)).toEqual({ live: 200, ready: 503 });
});

test('metrics are served during a database outage', async () => {
  expect(await runDuringOutage(backend, readMetrics)).toContain('database_connections ');
});
