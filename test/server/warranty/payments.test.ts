import { HOUR_MS, MINUTE_MS } from '@vos/domain/values/duration';
import { randomUUID } from 'node:crypto';
import {
  buyPlan,
  cancelPurchase,
  chargeCard,
  confirmPurchase,
  createBuyer,
  createPurchase,
  createVehicleWithPlan,
  listPurchases,
  PLAN_PRICE,
  readPurchase,
  runSettlementJob,
} from '../../support/builders/warranty';
import { subscribeToPushes } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { expectLedgers } from '../../support/payment-ledgers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

let customer, vehicle, order;
beforeEach(async () => {
  ({ customer, vehicle, order } = await createBuyer(backend));
});
afterEach(() => jest.restoreAllMocks());

test('a paid purchase becomes ACTIVE with a certificate number', async () => {
  expect(await buyPlan(backend, customer, order)).toMatchObject({
    status: 'ACTIVE',
    certificateNo: expect.stringMatching(/^EW-\d{8}$/),
    paidAmount: PLAN_PRICE,
  });
});

test('a phone that claims success without paying gets no cover', async () => {
  const purchase = await createPurchase(customer, order);

  expect(await confirmPurchase(customer, purchase)).toMatchObject({
    status: 'PENDING',
    certificateNo: null,
  });
});

test.each([
  { amount: PLAN_PRICE - 1 },
  { amount: PLAN_PRICE + 1 },
  { amount: PLAN_PRICE, currency: 'IDR' },
])('a phone that pays %j gets a refund and no cover', async (charge) => {
  const purchase = await createPurchase(customer, order);
  await chargeCard(backend, purchase, 'approved', charge);

  expect(await confirmPurchase(customer, purchase)).toMatchObject({
    status: 'REFUNDED',
    refundReason: 'WRONG_AMOUNT',
    certificateNo: null,
  });
  await expectLedgers(backend, vehicle, [{ amount: charge.amount, isRefunded: true }]);
});

test('a declined purchase fails at once, and the retry is a new row', async () => {
  const purchase = await createPurchase(customer, order);
  await chargeCard(backend, purchase, 'declined');

  await cancelPurchase(customer, purchase);
  await buyPlan(backend, customer, order);

  expect(await listPurchases(backend, vehicle)).toMatchObject([
    { status: 'FAILED' },
    { status: 'ACTIVE' },
  ]);
});

test('cancelling a purchase that is already paid activates it', async () => {
  const purchase = await createPurchase(customer, order);
  await chargeCard(backend, purchase, 'responseLost');

  expect((await cancelPurchase(customer, purchase)).status).toBe('ACTIVE');
});

test.each([
  ['one idempotency key', { 'idempotency-key': randomUUID() }, 20],
  ['no idempotency key', {}, 1],
])(
  '20 purchases at once with %s give one charge and one certificate',
  async (_name, headers, acceptedCount) => {
    const listPushes = await subscribeToPushes(backend, customer);

    const statuses = await Promise.all(
      Array.from({ length: 20 }, async () => {
        const { status, body } = await customer.post('/warranty-purchases', order, headers);
        if (status !== 201) return status;
        await chargeCard(backend, body);
        return (await confirmPurchase(customer, body)).status;
      }),
    );
    await waitForJobs(backend);

    expect(statuses.filter((status) => status !== 409)).toEqual(
      Array(acceptedCount).fill('ACTIVE'),
    );
    expect(await listPurchases(backend, vehicle)).toMatchObject([
      { certificate_no: expect.any(String) },
    ]);
    expect(listPushes()).toHaveLength(1);
    await expectLedgers(backend, vehicle, [{ amount: PLAN_PRICE, isRefunded: false }]);
  },
);

test('activation is pushed with the purchase as its target', async () => {
  const listPushes = await subscribeToPushes(backend, customer);

  const { id } = await buyPlan(backend, customer, order);
  await waitForJobs(backend);

  expect(listPushes()).toMatchObject([
    { title: 'Your extended warranty is active', data: { screen: 'WarrantyPurchase', id } },
  ]);
});

test.each(['slow', 'down'])(
  'a cancel leaves the purchase PENDING while the provider is %s',
  async (mode) => {
    const purchase = await createPurchase(customer, order);
    backend.payments.mode = mode;

    expect((await cancelPurchase(customer, purchase)).status).toBe('PENDING');
  },
);

test('the job fails no purchase while the provider is down', async () => {
  const purchase = await createPurchase(customer, order);
  backend.payments.mode = 'down';

  await runSettlementJob(backend, HOUR_MS);

  expect((await readPurchase(customer, purchase)).status).toBe('PENDING');
});

test.each([
  [14, 'PENDING'],
  [15, 'FAILED'],
])(
  '%i minutes after the phone stopped before paying, the purchase is %s',
  async (minutes, expected) => {
    const purchase = await createPurchase(customer, order);

    await runSettlementJob(backend, minutes * MINUTE_MS);

    expect((await readPurchase(customer, purchase)).status).toBe(expected);
  },
);

test('the job activates a purchase whose phone stopped after paying', async () => {
  await chargeCard(backend, await createPurchase(customer, order));

  await runSettlementJob(backend);

  await expectLedgers(backend, vehicle, [{ amount: PLAN_PRICE, isRefunded: false }]);
});

test('one run of the job settles more purchases than fit in a batch', async () => {
  const purchases = [];
  for (let index = 0; index < 7; index += 1) {
    const other = await createVehicleWithPlan(backend, customer);
    purchases.push(await createPurchase(customer, other.order));
    await chargeCard(backend, purchases[index]);
  }

  await runSettlementJob(backend);

  for (const purchase of purchases)
    expect((await readPurchase(customer, purchase)).status).toBe('ACTIVE');
});

test.each(['findPayment', 'refundPayment'])(
  'the vehicle is not locked during %s',
  async (method) => {
    const purchase = await createPurchase(customer, order);
    await chargeCard(backend, purchase, 'approved', { amount: 1 });
    const gateway = backend.services.paymentGateway;
    const callProvider = gateway[method];
    jest.spyOn(gateway, method).mockImplementation(async (id, signal) => {
      await backend.admin.query('SELECT FROM vehicles WHERE id = $1 FOR UPDATE NOWAIT', [
        vehicle.id,
      ]);
      return callProvider(id, signal);
    });

    expect((await confirmPurchase(customer, purchase)).status).toBe('REFUNDED');
  },
);
