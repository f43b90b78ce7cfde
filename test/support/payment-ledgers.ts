import { listPurchases } from './builders/warranty';

/** The money for `vehicle` as the provider and as the database record it, in one comparable form. */
export async function readLedgers(backend, vehicle) {
  const purchases = await listPurchases(backend, vehicle);
  return {
    providerLedger: purchases
      .flatMap(({ id }) => backend.payments.ledger.findPayment(id) ?? [])
      .map(({ id, amount, isRefunded }) => ({ id, amount, isRefunded })),
    databaseLedger: purchases
      .filter(({ status }) => status === 'ACTIVE' || status === 'REFUNDED')
      .map((row) => ({
        id: row.payment_id,
        amount: Number(row.paid_amount),
        isRefunded: row.status === 'REFUNDED',
      })),
  };
}

/** Asserts that both ledgers are equal and hold exactly `expectedEntries`, oldest purchase first. */
export async function expectLedgers(backend, vehicle, expectedEntries) {
  const { providerLedger, databaseLedger } = await readLedgers(backend, vehicle);
  expect(providerLedger).toMatchObject(expectedEntries);
  expect(databaseLedger).toEqual(providerLedger);
}
