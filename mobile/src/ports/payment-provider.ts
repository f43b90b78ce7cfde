import type { ComponentType } from 'react';

export interface ChargeRequest {
  /** In paise. */
  amount: number;
  currency: 'INR';
  purchaseId: string;
}

/** A hint only: the server asks the provider itself before it grants cover. */
export interface ChargeResult {
  status: 'SUCCEEDED' | 'DECLINED' | 'CANCELLED';
}

export interface PaymentProvider {
  /** Opens the provider's checkout. Rejects when the result cannot be reached. */
  charge(request: ChargeRequest): Promise<ChargeResult>;
  /** Mounted on the purchase screen, for a provider that draws its checkout with React. */
  Checkout?: ComponentType;
}
