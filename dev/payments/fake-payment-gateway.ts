import type { Payment } from '@vos/domain/warranty/settlement';
import type { PaymentGateway } from '@vos/server/ports/payment-gateway';

/** The server's half of the fake provider at `serviceUrl`. */
export function createFakePaymentGateway(serviceUrl: string): PaymentGateway {
  async function sendRequest(method: string, path: string, signal: AbortSignal) {
    const response = await fetch(serviceUrl + path, { method, signal });
    if (!response.ok) throw new Error(`${method} ${path} returned HTTP ${response.status}`);
    return response;
  }

  return {
    async findPayment(purchaseId, signal) {
      const response = await sendRequest('GET', `/purchases/${purchaseId}`, signal);
      const { payment } = (await response.json()) as { payment?: Payment };
      return payment;
    },

    async refundPayment(paymentId, signal) {
      await sendRequest('POST', `/payments/${paymentId}/refund`, signal);
    },
  };
}
