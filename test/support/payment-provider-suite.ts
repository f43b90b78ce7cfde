import { randomUUID } from 'node:crypto';

/** Declares the tests that every payment provider must pass. See docs/payment-providers.md. */
export function describePaymentProvider(name, startSandbox) {
  describe(name, () => {
    let sandbox;
    let request;

    beforeEach(async () => {
      sandbox = await startSandbox();
      request = { purchaseId: randomUUID(), amount: 2_449_951, currency: 'INR' };
    });
    afterEach(() => sandbox.stop());

    const createSignal = () => AbortSignal.timeout(4000);
    const findPayment = (purchaseId = request.purchaseId) =>
      sandbox.gateway.findPayment(purchaseId, createSignal());
    const refundPayment = (paymentId) => sandbox.gateway.refundPayment(paymentId, createSignal());

    async function capturePayment() {
      await sandbox.chargeApprovedCard(request);
      return findPayment();
    }

    test('a captured payment is found by purchase id, exact to the paisa', async () => {
      expect(await capturePayment()).toMatchObject({
        id: expect.any(String),
        amount: 2_449_951,
        currency: 'INR',
        isRefunded: false,
      });
    });

    test('a payment is not found under another purchase id', async () => {
      await capturePayment();

      expect(await findPayment(randomUUID())).toBeUndefined();
    });

    test('a declined charge is no payment', async () => {
      await sandbox.chargeDeclinedCard(request);

      expect(await findPayment()).toBeUndefined();
    });

    test('a payment that follows a decline is found', async () => {
      await sandbox.chargeDeclinedCard(request);

      expect(await capturePayment()).toMatchObject({ amount: request.amount });
    });

    test('concurrent charges of one purchase capture once', async () => {
      await Promise.allSettled(
        Array.from({ length: 5 }, () => sandbox.chargeApprovedCard(request)),
      );

      expect(await sandbox.getBalance(request.purchaseId)).toBe(request.amount);
    });

    test('a refunded payment is reported as refunded', async () => {
      const payment = await capturePayment();

      await refundPayment(payment.id);

      expect(await findPayment()).toEqual({ ...payment, isRefunded: true });
    });

    test('a repeated refund resolves and returns the money once', async () => {
      const payment = await capturePayment();

      await refundPayment(payment.id);
      await refundPayment(payment.id);

      expect(await sandbox.getBalance(request.purchaseId)).toBe(0);
    });

    test('a refund of an unknown payment rejects', async () => {
      await expect(refundPayment('unknown')).rejects.toBeDefined();
    });

    test('a lookup during an outage rejects instead of reporting no payment', async () => {
      await sandbox.startOutage();

      await expect(findPayment()).rejects.toBeDefined();
    });

    test('a refund during an outage rejects', async () => {
      const payment = await capturePayment();
      await sandbox.startOutage();

      await expect(refundPayment(payment.id)).rejects.toBeDefined();
    });

    test('both calls reject when their signal aborts', async () => {
      const payment = await capturePayment();
      const { gateway } = sandbox;

      await expect(
        gateway.findPayment(request.purchaseId, AbortSignal.abort()),
      ).rejects.toBeDefined();
      await expect(gateway.refundPayment(payment.id, AbortSignal.abort())).rejects.toBeDefined();
    });
  });
}
