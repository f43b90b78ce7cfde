import { queueNotifications, readPushToken } from '../../support/builders/pushes';
import { signInCustomer, subscribeToPushes } from '../../support/customers';
import { retryFailedJobs, waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const BULK_WORKER_COUNT = 3;

const backend = setUpBackend();
let customer;
let listPushes;
let sendMessages;
let sendSpy;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  listPushes = await subscribeToPushes(backend, customer);
  sendMessages = backend.push.sendMessages.bind(backend.push);
  sendSpy = jest.spyOn(backend.push, 'sendMessages');
});
afterEach(() => sendSpy.mockRestore());

const listBatchSizes = () => sendSpy.mock.calls.map(([messages]) => messages.length);

/** Runs `work` while every bulk worker waits for the provider. */
async function runWithBlockedWorkers(work) {
  let unblockWorkers;
  const unblocked = new Promise((resolve) => (unblockWorkers = resolve));
  sendSpy.mockImplementation(async (messages) => {
    if (messages[0].priority === 'normal') await unblocked;
    return sendMessages(messages);
  });
  await queueNotifications(backend, customer, { count: 100 * BULK_WORKER_COUNT });
  await waitUntil(() => listBatchSizes().length === BULK_WORKER_COUNT);
  try {
    return await work();
  } finally {
    unblockWorkers();
    await waitForJobs(backend);
  }
}

test('pushes leave in batches of at most 100, each once', async () => {
  await queueNotifications(backend, customer, { count: 250 });
  await waitForJobs(backend);

  expect(listBatchSizes().sort((a, b) => b - a)).toEqual([100, 100, 50]);
  expect(new Set(listPushes().map(({ data }) => data.id)).size).toBe(250);
});

test('pushes of separate transactions share a batch', async () => {
  await runWithBlockedWorkers(async () => {
    for (let index = 0; index < 20; index += 1) await queueNotifications(backend, customer);
  });

  expect(listPushes()).toHaveLength(320);
  expect(listBatchSizes().length).toBeLessThanOrEqual(2 * BULK_WORKER_COUNT);
});

test('two servers together send at most 400 pushes a second', async () => {
  const otherServer = await backend.startAnotherServer();
  const startTime = performance.now();

  await queueNotifications(backend, customer, { count: 800 });
  await waitUntil(() => listPushes().length === 800);
  const elapsedMs = performance.now() - startTime;
  await waitForJobs(backend);
  await otherServer.stop();

  expect(elapsedMs).toBeGreaterThanOrEqual(2000);
});

test('an urgent push does not wait for a backlog', async () => {
  const firstPush = await runWithBlockedWorkers(async () => {
    await queueNotifications(backend, customer, { count: 900 });
    await queueNotifications(backend, customer, { isUrgent: true });
    return waitUntil(() => listPushes()[0]);
  });

  expect(firstPush.priority).toBe('high');
});

test('a notification that cannot be rendered does not block its batch', async () => {
  await backend.admin.query(
    `SELECT notify_customer($1, kind, gen_random_uuid(), '{"model": "Shikhar", "stage": "READY"}')
     FROM unnest(ARRAY['UNKNOWN_KIND', 'STAGE_CHANGED']) AS kind`,
    [customer.id],
  );
  await waitForJobs(backend);

  expect(listPushes()).toHaveLength(1);
});

test('only the deferred message of a batch is sent again', async () => {
  sendSpy.mockImplementationOnce(async (messages) => [
    { status: 'deferred', code: 'MessageRateExceeded' },
    ...(await sendMessages(messages.slice(1))),
  ]);

  await queueNotifications(backend, customer, { count: 3 });
  await retryFailedJobs(backend, () => undefined);
  await waitForJobs(backend);

  expect(listBatchSizes()).toEqual([3, 1]);
});

test('after a long outage, a push is retried within two minutes', async () => {
  await backend.admin.query(`
    SELECT graphile_worker.add_job('send_push_batch', job_key => 'backoff', run_at => now() + interval '1 hour')`);

  await backend.runTask('limit_push_retry_delays');

  const { rows } = await backend.admin.query(`
    SELECT run_at <= now() + interval '2 minutes' AS "isDueSoon" FROM graphile_worker.remove_job('backoff')`);
  expect(rows).toEqual([{ isDueSoon: true }]);
});

test('a refused message is dropped and the token kept', async () => {
  sendSpy.mockResolvedValueOnce([{ status: 'refused', code: 'InvalidCredentials' }]);

  await queueNotifications(backend, customer);
  await waitForJobs(backend);

  expect((await backend.admin.query('SELECT FROM pending_pushes')).rowCount).toBe(0);
  expect(await readPushToken(backend, customer)).not.toBeNull();
});

test('a push that is still unsent after a day is deleted', async () => {
  const { rowCount } = await runWithBlockedWorkers(async () => {
    backend.clock.advanceBy(25 * 60 * 60 * 1000);
    await backend.runTask('delete_abandoned_pushes');
    return backend.admin.query('SELECT FROM pending_pushes');
  });

  expect(rowCount).toBe(0);
});
