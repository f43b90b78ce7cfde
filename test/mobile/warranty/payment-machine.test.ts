import { createActor } from 'xstate';
import { paymentMachine } from '../../../mobile/src/features/warranty/payment-machine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const resolveStatus = (status) => jest.fn().mockResolvedValue({ status });
const rejectCall = () => jest.fn().mockRejectedValue(new Error('Network request failed'));

async function startPayment(overrides) {
  const input = {
    shouldCharge: true,
    charge: resolveStatus('SUCCEEDED'),
    checkPayment: resolveStatus('PENDING'),
    reportFailure: jest.fn(),
    ...overrides,
  };
  const actor = createActor(paymentMachine, { input }).start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...input, actor, isInState: (state) => actor.getSnapshot().matches(state) };
}

test.each([
  ['succeeded', 'confirm', resolveStatus('SUCCEEDED')],
  ['declined', 'cancel', resolveStatus('DECLINED')],
  ['cancelled', 'cancel', resolveStatus('CANCELLED')],
  ['unreachable', 'confirm', rejectCall()],
])('a charge result of %s asks the server to %s', async (_name, action, charge) => {
  const { checkPayment } = await startPayment({ charge });

  expect(checkPayment.mock.calls).toEqual([[action]]);
});

test.each([
  ['answers PENDING', resolveStatus('PENDING')],
  ['is unreachable', rejectCall()],
  ['never answers', () => new Promise(() => undefined)],
])('polling lasts 60 s while the server %s', async (_name, checkPayment) => {
  const { isInState } = await startPayment({ checkPayment });

  await jest.advanceTimersByTimeAsync(59_999);
  expect(isInState('checking')).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(isInState('idle')).toBe(true);
});

test('polling stops at the first settled status', async () => {
  const checkPayment = resolveStatus('ACTIVE')
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockResolvedValueOnce({ status: 'PENDING' });
  await startPayment({ checkPayment });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(checkPayment).toHaveBeenCalledTimes(3);
});

test('opening an existing purchase charges nothing', async () => {
  const { charge } = await startPayment({ shouldCharge: false });

  expect(charge).not.toHaveBeenCalled();
});

test('a double tap on Pay charges once', async () => {
  const { actor, charge } = await startPayment({ shouldCharge: false });

  actor.send({ type: 'PAY' });
  actor.send({ type: 'PAY' });

  expect(charge).toHaveBeenCalledTimes(1);
});

test('paying after a cancel that timed out confirms instead of cancelling', async () => {
  const { actor, checkPayment } = await startPayment({ shouldCharge: false });
  actor.send({ type: 'CANCEL' });
  await jest.advanceTimersByTimeAsync(60_000);

  actor.send({ type: 'PAY' });
  await jest.advanceTimersByTimeAsync(0);

  expect(checkPayment).toHaveBeenLastCalledWith('confirm');
});

test.each([
  ['DECLINED', 'FAILED', [['DECLINED']]],
  ['SUCCEEDED', 'PENDING', [['NO_RESPONSE']]],
  ['CANCELLED', 'FAILED', []],
  ['SUCCEEDED', 'ACTIVE', []],
])('a %s charge that ends %s reports %j', async (chargeStatus, purchaseStatus, expectedCalls) => {
  const { reportFailure } = await startPayment({
    charge: resolveStatus(chargeStatus),
    checkPayment: resolveStatus(purchaseStatus),
  });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(reportFailure.mock.calls).toEqual(expectedCalls);
});
