import { SECOND_MS } from '@vos/domain/values/duration';
import type { Payment } from '@vos/domain/warranty/settlement';
import { randomBytes } from 'node:crypto';

// Longer than the app polls, so that "Payment status pending" can be seen.
const LATE_CAPTURE_DELAY_MS = 90 * SECOND_MS;

export interface Charge {
  purchaseId: string;
  amount: number;
  currency: string;
}

/** The fake provider's record of captured money, in memory. A purchase id is captured at most once. */
export class Ledger {
  private readonly payments = new Map<string, Payment & Charge>();
  private readonly lateCharges = new Map<Charge, NodeJS.Timeout>();

  listPayments(): (Payment & Charge)[] {
    return [...this.payments.values()];
  }

  findPayment(purchaseId: string): Payment | undefined {
    return this.payments.get(purchaseId);
  }

  captureCharge(charge: Charge): void {
    clearTimeout(this.lateCharges.get(charge));
    this.lateCharges.delete(charge);
    if (this.payments.has(charge.purchaseId)) return;
    this.payments.set(charge.purchaseId, {
      ...charge,
      id: `pay_${randomBytes(7).toString('hex')}`,
      isRefunded: false,
    });
  }

  scheduleLateCapture(charge: Charge): void {
    const timer = setTimeout(() => this.captureCharge(charge), LATE_CAPTURE_DELAY_MS);
    this.lateCharges.set(charge, timer.unref());
  }

  /** Captures the late charges now, without their delay. */
  captureLateCharges(): void {
    for (const charge of this.lateCharges.keys()) this.captureCharge(charge);
  }

  /** Returns false for an unknown `paymentId`. */
  refundPayment(paymentId: string): boolean {
    const payment = this.listPayments().find(({ id }) => id === paymentId);
    if (payment) payment.isRefunded = true;
    return payment !== undefined;
  }
}
