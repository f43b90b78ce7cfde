import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vos/domain/values/duration';
import fc from 'fast-check';
import { resellVehicle } from '../../support/builders/vehicles';
import {
  buyPlan,
  cancelPurchase,
  chargeCard,
  confirmPurchase,
  createBuyer,
  createLatePurchase,
  createPurchase,
  PLAN_PRICE,
  readPurchase,
  runSettlementJob,
} from '../../support/builders/warranty';
import { generatePhone, subscribeToPushes } from '../../support/customers';
import { expectLedgers, readLedgers } from '../../support/payment-ledgers';
import { setUpBackend } from '../../support/set-up-backend';

const KEPT = { amount: PLAN_PRICE, isRefunded: false };
const REFUNDED = { amount: PLAN_PRICE, isRefunded: true };

const backend = setUpBackend();

describe('money that arrives after a cancel', () => {
  let customer, vehicle, order, cancelled;
  beforeEach(async () => {
    ({ customer, vehicle, order } = await createBuyer(backend));
    cancelled = await createLatePurchase(backend, customer, order);
  });

  function receiveLateMoney(delayMs = MINUTE_MS) {
    backend.payments.ledger.captureLateCharges();
    return runSettlementJob(backend, delayMs);
  }

  test('activates the purchase, even on the seventh day', async () => {
    await runSettlementJob(backend, 6 * DAY_MS);

    await receiveLateMoney(DAY_MS);

    await expectLedgers(backend, vehicle, [KEPT]);
  });

  test('is refunded if a second purchase is ACTIVE', async () => {
    await buyPlan(backend, customer, order);

    await receiveLateMoney();

    await expectLedgers(backend, vehicle, [REFUNDED, KEPT]);
  });

  test('is refunded if a PENDING second purchase is then paid', async () => {
    const second = await createPurchase(customer, order);
    await receiveLateMoney();

    await chargeCard(backend, second);
    await confirmPurchase(customer, second);
    await runSettlementJob(backend);

    await expectLedgers(backend, vehicle, [REFUNDED, KEPT]);
  });

  test('activates the purchase if a PENDING second purchase is then cancelled', async () => {
    const second = await createPurchase(customer, order);
    await receiveLateMoney();

    await cancelPurchase(customer, second);
    await runSettlementJob(backend);

    await expectLedgers(backend, vehicle, [KEPT]);
  });

  test('is refunded to a buyer who has sold the vehicle, with a push', async () => {
    const listPushes = await subscribeToPushes(backend, customer);
    await resellVehicle(backend, vehicle, generatePhone());

    await receiveLateMoney();

    await expectLedgers(backend, vehicle, [REFUNDED]);
    expect((await readPurchase(customer, cancelled)).refundReason).toBe('OWNER_CHANGED');
    expect(listPushes()).toMatchObject([
      { body: '₹24,499.50 is on its way back to your account.' },
    ]);
  });

  test('is refunded to a buyer whose account is deleted', async () => {
    await backend.admin.query('DELETE FROM users WHERE id = $1', [customer.id]);

    await receiveLateMoney();

    await expectLedgers(backend, vehicle, [REFUNDED]);
  });
});

test('after any sequence of payment events the ledgers agree and at most one price is kept', async () => {
  const EVENTS = {
    pay: (_customer, purchase) => chargeCard(backend, purchase),
    payLate: (_customer, purchase) => chargeCard(backend, purchase, 'paidLate'),
    underpay: (_customer, purchase) => chargeCard(backend, purchase, 'approved', { amount: 100 }),
    confirm: confirmPurchase,
    cancel: cancelPurchase,
    captureLateCharges: () => backend.payments.ledger.captureLateCharges(),
    runJob: () => runSettlementJob(backend, 8 * MINUTE_MS),
  };
  const concurrentEvents = fc.shuffledSubarray(Object.keys(EVENTS), { minLength: 1, maxLength: 3 });

  await fc.assert(
    fc.asyncProperty(fc.array(concurrentEvents, { minLength: 3, maxLength: 6 }), async (steps) => {
      const { customer, vehicle, order } = await createBuyer(backend);
      let purchase;
      for (const eventNames of steps) {
        const { status, body } = await customer.post('/warranty-purchases', order);
        if (status === 201) purchase = body;
        await Promise.all(eventNames.map((name) => EVENTS[name](customer, purchase)));
      }

      backend.payments.ledger.captureLateCharges();
      // Late money waits for a PENDING purchase that the first run settles.
      await runSettlementJob(backend, HOUR_MS);
      await runSettlementJob(backend);

      const { providerLedger, databaseLedger } = await readLedgers(backend, vehicle);
      const keptAmounts = providerLedger
        .filter(({ isRefunded }) => !isRefunded)
        .map(({ amount }) => amount);
      expect(databaseLedger).toEqual(providerLedger);
      expect([[], [PLAN_PRICE]]).toContainEqual(keptAmounts);
    }),
    { numRuns: 15 },
  );
});
