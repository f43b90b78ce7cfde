import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from '../../support/api-client';
import {
  buyPlan,
  chargeCard,
  confirmPurchase,
  createBuyer,
  createLatePurchase,
  createPurchase,
  PLAN_PRICE,
  runSettlementJob,
} from '../../support/builders/warranty';
import { expectLedgers } from '../../support/payment-ledgers';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const KEPT = { amount: PLAN_PRICE, isRefunded: false };
const REFUNDED = { amount: PLAN_PRICE, isRefunded: true };

const backend = setUpBackend();

let customer, vehicle, order, serverProcess;
beforeEach(async () => {
  ({ customer, vehicle, order } = await createBuyer(backend));
});
afterEach(() => void serverProcess.kill('SIGKILL'));

/** Returns the customer's API client for the new process. */
async function startServerProcess(crashStep = 'never') {
  serverProcess = fork('test/support/crashing-server.ts', [crashStep, backend.payments.url], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...backend.environment },
  });
  const [url] = await once(serverProcess, 'message');
  return createApiClient(url, customer.token);
}

/** Frees the dead process's jobs, as the heartbeat would a minute later, and runs the job. */
async function recoverFromCrash() {
  await backend.admin.query(
    'SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs',
  );
  await runSettlementJob(backend);
}

test.each(['before findPayment', 'after findPayment'])(
  'a paid purchase is activated although the server is killed %s',
  async (crashStep) => {
    const client = await startServerProcess(crashStep);
    const purchase = await createPurchase(client, order);
    await chargeCard(backend, purchase);

    await expect(confirmPurchase(client, purchase)).rejects.toThrow('fetch failed');
    await recoverFromCrash();

    await expectLedgers(backend, vehicle, [KEPT]);
  },
);

test('a paid purchase is activated although the server is killed inside the transaction', async () => {
  const client = await startServerProcess();
  const purchase = await createPurchase(client, order);
  await chargeCard(backend, purchase);
  // The activation's notification references the user, so the transaction blocks after its UPDATE.
  const blocker = await backend.admin.connect();
  await blocker.query('BEGIN');
  await blocker.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [customer.id]);
  const findBlockedLocks =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';

  const confirmation = confirmPurchase(client, purchase);
  await waitUntil(async () => (await blocker.query(findBlockedLocks)).rowCount);
  serverProcess.kill('SIGKILL');
  await expect(confirmation).rejects.toThrow('fetch failed');
  blocker.release(true);
  await backend.admin.query('SELECT FROM warranty_purchases WHERE id = $1 FOR UPDATE', [
    purchase.id,
  ]);
  await recoverFromCrash();

  await expectLedgers(backend, vehicle, [KEPT]);
});

test.each(['before refundPayment', 'after refundPayment'])(
  'late money is refunded although the server is killed %s',
  async (crashStep) => {
    const client = await startServerProcess(crashStep);
    const cancelled = await createLatePurchase(backend, customer, order);
    await buyPlan(backend, customer, order);
    backend.payments.ledger.captureLateCharges();

    await expect(confirmPurchase(client, cancelled)).rejects.toThrow('fetch failed');
    await recoverFromCrash();

    await expectLedgers(backend, vehicle, [REFUNDED, KEPT]);
  },
);
