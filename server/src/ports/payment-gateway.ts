export interface PaymentGateway {
  findPayments(purchaseId: string): Promise<unknown[]>;
}
