import { createFakePaymentGateway } from '../../../dev/payments/fake-payment-gateway';
import { sendCharge } from '../../../dev/payments/send-charge';
import { startPaymentService } from '../../../dev/payments/start-payment-service';
import { TEST_CARDS } from '../../../dev/payments/test-cards';
import { createApiClient } from '../../support/api-client';
import { describePaymentProvider } from '../../support/payment-provider-suite';

describePaymentProvider('the fake provider', async () => {
  const { url, stop } = await startPaymentService();
  const control = createApiClient(`${url}/control`);

  return {
    gateway: createFakePaymentGateway(url),
    chargeApprovedCard: (request) => sendCharge(url, request, TEST_CARDS.approved.number),
    chargeDeclinedCard: (request) => sendCharge(url, request, TEST_CARDS.declined.number),
    async getBalance(purchaseId) {
      const { body: payments } = await control.get('/ledger');
      return payments
        .filter((payment) => payment.purchaseId === purchaseId && !payment.isRefunded)
        .reduce((total, { amount }) => total + amount, 0);
    },
    startOutage: () => control.put('/mode', { mode: 'down' }),
    stop,
  };
});
