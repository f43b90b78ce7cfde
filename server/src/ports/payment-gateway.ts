import type { Payment } from '@vos/domain/warranty/settlement';

/**
 * The server's half of a payment provider, which captures at most one payment per purchase id.
 * Both methods reject when the provider gives no definite answer or `signal` aborts.
 */
export interface PaymentGateway {
  /** Resolves to undefined if nothing has been captured for `purchaseId` so far. */
  findPayment(purchaseId: string, signal: AbortSignal): Promise<Payment | undefined>;
  /** Refunds the whole amount. A repeated call resolves and refunds nothing more. */
  refundPayment(paymentId: string, signal: AbortSignal): Promise<void>;
}
