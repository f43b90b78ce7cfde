import { queueNotifications, readPushToken } from '../../support/builders/pushes';
import { signInCustomer, subscribeToPushes } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let customer;
let pushToken;

async function listReceiptJobs() {
  const { rows } = await backend.admin.query(
    `SELECT id, round(extract(epoch FROM run_at - now()) / 60)::integer AS "delayMinutes"
     FROM graphile_worker.jobs
     WHERE task_identifier = 'check_push_receipts'`,
  );
  return rows;
}

const listReceiptJobIds = async () => (await listReceiptJobs()).map(({ id }) => id);

async function runReceiptJobs() {
  await backend.admin.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [
    await listReceiptJobIds(),
  ]);
  await waitForJobs(backend);
}

beforeEach(async () => {
  customer = await signInCustomer(backend);
  await subscribeToPushes(backend, customer);
  pushToken = await readPushToken(backend, customer);
  await queueNotifications(backend, customer);
  await waitForJobs(backend);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await backend.admin.query('SELECT graphile_worker.complete_jobs($1)', [
    await listReceiptJobIds(),
  ]);
});

test('receipts are checked 15 minutes after sending', async () => {
  expect(await listReceiptJobs()).toMatchObject([{ delayMinutes: 15 }]);
});

test('a receipt for an unregistered device clears its token', async () => {
  backend.push.unregisteredTokens.add(pushToken);

  await runReceiptJobs();

  expect(await readPushToken(backend, customer)).toBeNull();
});

test('that receipt leaves a token registered since', async () => {
  backend.push.unregisteredTokens.add(pushToken);
  await subscribeToPushes(backend, customer, 'newer-token');

  await runReceiptJobs();

  expect(await readPushToken(backend, customer)).toBe('newer-token');
});

test('any other failed receipt is logged by its code and keeps the token', async () => {
  const receipts = new Map([[pushToken, { status: 'refused', code: 'MismatchSenderId' }]]);
  jest.spyOn(backend.push, 'fetchReceipts').mockResolvedValue(receipts);

  await runReceiptJobs();

  expect(backend.logLines.join()).toContain('MismatchSenderId');
  expect(await readPushToken(backend, customer)).toBe(pushToken);
});

test('a missing receipt is asked for again later', async () => {
  jest.spyOn(backend.push, 'fetchReceipts').mockResolvedValue(new Map());

  await runReceiptJobs();

  expect(await listReceiptJobs()).toMatchObject([{ delayMinutes: 15 }]);
});
