import { DAY_MS, MINUTE_MS, SECOND_MS } from '../values/duration';
import { CURRENCY, type PurchaseStatus, type RefundReason } from './purchase';

const PAYMENT_TIMEOUT_MS = 15 * MINUTE_MS;
const LATE_PAYMENT_WINDOW_MS = 7 * DAY_MS;
const MIN_CHECK_INTERVAL_MS = 30 * SECOND_MS;

/** Money that the provider has captured. */
export interface Payment {
  id: string;
  /** In paise. */
  amount: number;
  currency: string;
  isRefunded: boolean;
}

interface SettlementState {
  status: PurchaseStatus;
  paymentId: string | null;
  paidAmount: number | null;
  refundReason: RefundReason | null;
  nextCheckAt: Date | null;
}

export interface SettlementFacts {
  purchase: SettlementState & { price: number; createdAt: Date };
  /** The provider's answer. Undefined means that it has captured nothing, never that it is down. */
  payment: Payment | undefined;
  /** The buyer cancelled, or the phone reported a decline. */
  isCancelled: boolean;
  isBuyerOwner: boolean;
  /** The statuses of the vehicle's other purchases that overlap this one's period. */
  overlappingStatuses: PurchaseStatus[];
  now: Date;
}

export function getEarliestCheckTime(now: Date): Date {
  return new Date(now.getTime() + MIN_CHECK_INTERVAL_MS);
}

/** Backs off by half of the purchase's age, with a last check when the window ends. */
function getLateCheckTime(createdAt: Date, ageMs: number): Date | null {
  if (ageMs >= LATE_PAYMENT_WINDOW_MS) return null;
  const nextAgeMs = ageMs + Math.max(ageMs / 2, MIN_CHECK_INTERVAL_MS);
  return new Date(createdAt.getTime() + Math.min(nextAgeMs, LATE_PAYMENT_WINDOW_MS));
}

function decideUnpaid({ purchase, isCancelled, now }: SettlementFacts): Partial<SettlementState> {
  const ageMs = now.getTime() - purchase.createdAt.getTime();
  const isPayable = purchase.status === 'PENDING' && !isCancelled && ageMs < PAYMENT_TIMEOUT_MS;
  return isPayable
    ? { nextCheckAt: getEarliestCheckTime(now) }
    : { status: 'FAILED', nextCheckAt: getLateCheckTime(purchase.createdAt, ageMs) };
}

function findRefundReason(facts: SettlementFacts, payment: Payment): RefundReason | undefined {
  const { purchase, overlappingStatuses, isBuyerOwner } = facts;
  if (payment.isRefunded) return 'REVERSED';
  if (payment.amount !== purchase.price || payment.currency !== CURRENCY) return 'WRONG_AMOUNT';
  if (overlappingStatuses.includes('ACTIVE')) return 'ALREADY_COVERED';
  // Activation would charge a buyer who was told that the payment failed for another owner's cover.
  if (purchase.status === 'FAILED' && !isBuyerOwner) return 'OWNER_CHANGED';
  return undefined;
}

function decidePaid(facts: SettlementFacts, payment: Payment): Partial<SettlementState> {
  const receipt = { paymentId: payment.id, paidAmount: payment.amount };
  const nextCheckAt = getEarliestCheckTime(facts.now);

  const refundReason = findRefundReason(facts, payment);
  if (refundReason) return { ...receipt, status: 'FAILED', refundReason, nextCheckAt };
  // The outcome of the other purchase decides between cover and refund.
  if (facts.overlappingStatuses.includes('PENDING')) return { ...receipt, nextCheckAt };
  return { ...receipt, status: 'ACTIVE', nextCheckAt: null };
}

/** True once the payment is assigned to cover or to a refund. Neither is ever reversed. */
export function isDecided(purchase: Pick<SettlementState, 'status' | 'refundReason'>): boolean {
  return purchase.status === 'ACTIVE' || purchase.refundReason !== null;
}

/** Returns the fields that the provider's answer changes, or undefined if it changes none. */
export function decideSettlement(facts: SettlementFacts): Partial<SettlementState> | undefined {
  if (isDecided(facts.purchase)) return undefined;
  if (facts.payment) return decidePaid(facts, facts.payment);
  // A concurrent check has recorded a payment since the provider gave this answer.
  if (facts.purchase.paymentId !== null) return undefined;
  return decideUnpaid(facts);
}
