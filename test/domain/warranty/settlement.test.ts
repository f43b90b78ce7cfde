import { DAY_MS, MINUTE_MS } from '@vos/domain/values/duration';
import { decideSettlement } from '@vos/domain/warranty/settlement';
import fc from 'fast-check';

const PAYMENT = { id: 'payment', amount: 1000, currency: 'INR', isRefunded: false };

function settle({ purchase = {}, ageMs = 0, ...facts }) {
  return decideSettlement({
    purchase: {
      status: 'PENDING',
      price: 1000,
      paymentId: null,
      refundReason: null,
      createdAt: new Date(0),
      ...purchase,
    },
    isCancelled: false,
    isBuyerOwner: true,
    overlappingStatuses: [],
    now: new Date(ageMs),
    ...facts,
  });
}

function listLateCheckAges() {
  const ages = [0];
  for (;;) {
    const { nextCheckAt } = settle({ purchase: { status: 'FAILED' }, ageMs: ages.at(-1) });
    if (!nextCheckAt) return ages;
    ages.push(nextCheckAt.getTime());
  }
}

const circumstances = fc.record({
  ageMs: fc.nat(10 * DAY_MS),
  isCancelled: fc.boolean(),
  isBuyerOwner: fc.boolean(),
  overlappingStatuses: fc.constantFrom([], ['PENDING'], ['ACTIVE']),
});

test.each([
  [15 * MINUTE_MS - 1, undefined],
  [15 * MINUTE_MS, 'FAILED'],
])('an unpaid purchase aged %i ms changes status to %s', (ageMs, expected) => {
  expect(settle({ ageMs }).status).toBe(expected);
});

test('checks for late money never become more frequent', () => {
  const ages = listLateCheckAges();
  const intervals = ages.slice(1, -1).map((age, index) => age - ages[index]);

  expect(intervals).toEqual(intervals.toSorted((first, second) => first - second));
  expect(intervals.at(-1)).toBeGreaterThan(DAY_MS);
});

test('the last check for late money is a week after the purchase', () => {
  expect(listLateCheckAges().at(-1)).toBe(7 * DAY_MS);
});

test.each([
  ['WRONG_AMOUNT', { payment: { ...PAYMENT, amount: 999 } }],
  ['WRONG_AMOUNT', { payment: { ...PAYMENT, currency: 'USD' } }],
  ['REVERSED', { payment: { ...PAYMENT, isRefunded: true } }],
  ['ALREADY_COVERED', { purchase: { status: 'FAILED' }, overlappingStatuses: ['ACTIVE'] }],
  ['OWNER_CHANGED', { purchase: { status: 'FAILED' }, isBuyerOwner: false }],
])('a payment is refunded as %s given %j', (refundReason, facts) => {
  expect(settle({ payment: PAYMENT, ...facts })).toMatchObject({ status: 'FAILED', refundReason });
});

test('no purchase is activated without a payment', () => {
  fc.assert(fc.property(circumstances, (facts) => settle(facts).status !== 'ACTIVE'));
});

test('a payment either activates its purchase or keeps it scheduled', () => {
  fc.assert(
    fc.property(circumstances, fc.constantFrom('PENDING', 'FAILED'), (facts, status) => {
      const changes = settle({ ...facts, purchase: { status }, payment: PAYMENT });

      expect(changes.nextCheckAt === null).toBe(changes.status === 'ACTIVE');
    }),
  );
});

test.each([
  { status: 'ACTIVE' },
  { status: 'FAILED', refundReason: 'ALREADY_COVERED' },
  { status: 'REFUNDED', refundReason: 'ALREADY_COVERED' },
])('no answer changes the decided purchase %j', (purchase) => {
  fc.assert(
    fc.property(circumstances, fc.constantFrom(PAYMENT, undefined), (facts, payment) => {
      expect(settle({ ...facts, purchase, payment })).toBeUndefined();
    }),
  );
});

test('a stale answer of no payment does not unschedule a recorded payment', () => {
  expect(
    settle({ purchase: { status: 'FAILED', paymentId: 'payment' }, ageMs: 8 * DAY_MS }),
  ).toBeUndefined();
});
