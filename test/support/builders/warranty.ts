import { randomUUID } from 'node:crypto';
import { insertRow } from '../../../dev/database/insert-row';
import { TEST_CARDS } from '../../../dev/payments/test-cards';
import { createApiClient } from '../api-client';
import { signInCustomer } from '../customers';
import { waitForJobs } from '../jobs';
import { createOwnedVehicle } from './vehicles';

export const PLAN_PRICE = 2_449_950;

export function createPlan(backend, fields) {
  return insertRow(backend.staff, 'warranty_plans', {
    years: 2,
    km_limit: 150_000,
    price: PLAN_PRICE,
    max_vehicle_age_days: 1095,
    max_odometer_km: 80_000,
    ...fields,
  });
}

/** A vehicle of a model of its own, a plan for that model, and the request body that buys it. */
export async function createVehicleWithPlan(
  backend,
  customer,
  vehicleFields = {},
  planFields = {},
) {
  const model = `Model ${randomUUID().slice(0, 8)}`;
  const vehicle = await createOwnedVehicle(backend, customer, { model, ...vehicleFields });
  const plan = await createPlan(backend, { model: vehicle.model, ...planFields });
  const order = {
    vehicleId: vehicle.id,
    planId: plan.id,
    odometerKm: vehicle.odometer_km,
    price: Number(plan.price),
  };
  return { vehicle, plan, order };
}

export async function createBuyer(backend, vehicleFields, planFields) {
  const customer = await signInCustomer(backend);
  return {
    customer,
    ...(await createVehicleWithPlan(backend, customer, vehicleFields, planFields)),
  };
}

export async function readPurchase(customer, purchase) {
  return (await customer.get(`/warranty-purchases/${purchase.id}`)).body;
}

export async function createPurchase(customer, order) {
  return (await customer.post('/warranty-purchases', order)).body;
}

/** Pays at the fake provider as a phone would, without telling the server. */
export function chargeCard(backend, purchase, cardName = 'approved', overrides = {}) {
  return createApiClient(backend.payments.url).post('/charges', {
    purchaseId: purchase.id,
    amount: purchase.price,
    currency: 'INR',
    cardNumber: TEST_CARDS[cardName].number,
    ...overrides,
  });
}

export async function confirmPurchase(customer, purchase) {
  return (await customer.post(`/warranty-purchases/${purchase.id}/confirm`)).body;
}

export async function cancelPurchase(customer, purchase) {
  return (await customer.post(`/warranty-purchases/${purchase.id}/cancel`)).body;
}

export async function buyPlan(backend, customer, order) {
  const purchase = await createPurchase(customer, order);
  await chargeCard(backend, purchase);
  return confirmPurchase(customer, purchase);
}

/** A cancelled purchase whose money arrives at `backend.payments.ledger.captureLateCharges()`. */
export async function createLatePurchase(backend, customer, order) {
  const purchase = await createPurchase(customer, order);
  await chargeCard(backend, purchase, 'paidLate');
  return cancelPurchase(customer, purchase);
}

/** Runs the settlement job `delayMs` from now, and waits for any scheduled run that overlaps it. */
export async function runSettlementJob(backend, delayMs = 60_000) {
  await waitForJobs(backend);
  backend.clock.advanceBy(delayMs);
  await backend.runTask('settle_warranty_purchases');
  await waitForJobs(backend);
}

export function updatePlan(backend, plan, assignments) {
  return backend.staff.query(`UPDATE warranty_plans SET ${assignments} WHERE id = $1`, [plan.id]);
}

/** The vehicle's rows as staff read them, oldest first. */
export async function listPurchases(backend, vehicle) {
  const { rows } = await backend.staff.query(
    'SELECT * FROM warranty_purchases WHERE vehicle_id = $1 ORDER BY created_at',
    [vehicle.id],
  );
  return rows;
}
