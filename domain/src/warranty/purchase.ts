export const PURCHASE_STATUSES = ['PENDING', 'ACTIVE', 'FAILED', 'REFUNDED'] as const;
export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** `REVERSED` is a payment that the provider had already returned when the server first saw it. */
export const REFUND_REASONS = [
  'WRONG_AMOUNT',
  'ALREADY_COVERED',
  'OWNER_CHANGED',
  'REVERSED',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const CURRENCY = 'INR';
