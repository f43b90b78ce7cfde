import { DAY_MS } from '@vos/domain/values/duration';
import { startServer } from '@vos/server/start-server';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../support/api-client';
import {
  buyPlan,
  cancelPurchase,
  createBuyer,
  createPlan,
  createPurchase,
  listPurchases,
  PLAN_PRICE,
  readPurchase,
  updatePlan,
} from '../../support/builders/warranty';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

test("a vehicle is offered its model's eligible plans that are on sale", async () => {
  backend.clock.freezeAt('2027-01-16T18:29:59Z');
  await createBuyer(backend);
  const { customer, vehicle, plan } = await createBuyer(backend, { delivered_on: '2024-01-17' });
  await createPlan(backend, { model: vehicle.model, years: 1, is_withdrawn: true });
  await createPlan(backend, { model: vehicle.model, years: 3, max_vehicle_age_days: 1094 });

  const { body } = await customer.get(`/vehicles/${vehicle.id}/warranty-plans`);

  expect(body.items).toEqual([
    {
      id: plan.id,
      years: 2,
      kmLimit: 150_000,
      price: PLAN_PRICE,
      coveredParts: ['ENGINE', 'TRANSMISSION', 'ELECTRICAL'],
      maxVehicleAgeDays: 1095,
      maxOdometerKm: 80_000,
      startsOn: '2027-01-18',
      endsOn: '2029-01-18',
      lastDayToBuy: '2027-01-16',
    },
  ]);
});

test('a covered vehicle is offered nothing, with the reason', async () => {
  const { customer, vehicle, order } = await createBuyer(backend);
  await buyPlan(backend, customer, order);

  const { body } = await customer.get(`/vehicles/${vehicle.id}/warranty-plans`);

  expect(body).toEqual({ items: [], noOfferReason: 'ALREADY_COVERED' });
});

test('a new purchase is PENDING, with its dates and no certificate', async () => {
  backend.clock.freezeAt('2026-01-01');
  const { customer, order } = await createBuyer(backend, { delivered_on: '2025-02-28' });

  expect(await customer.post('/warranty-purchases', order)).toMatchObject({
    status: 201,
    body: { status: 'PENDING', startsOn: '2028-02-29', endsOn: '2030-02-28', certificateNo: null },
  });
});

test("the declared odometer is kept on the purchase and leaves the vehicle's unchanged", async () => {
  const { customer, vehicle, order } = await createBuyer(backend);

  await buyPlan(backend, customer, { ...order, odometerKm: 80_000 });

  expect((await customer.get(`/vehicles/${vehicle.id}`)).body).toMatchObject({
    odometerKm: 12_000,
    warrantyPurchases: [{ status: 'ACTIVE', odometerKm: 80_000 }],
  });
});

test("an order without a reading or a price takes the vehicle's and the plan's", async () => {
  const { customer, vehicle, plan } = await createBuyer(backend);

  const purchase = await createPurchase(customer, { vehicleId: vehicle.id, planId: plan.id });

  expect(purchase).toMatchObject({ odometerKm: 12_000, price: PLAN_PRICE });
});

test('a purchase keeps its terms when the plan changes', async () => {
  const { customer, plan, order } = await createBuyer(backend);
  const purchase = await createPurchase(customer, order);

  await updatePlan(backend, plan, `price = 1, covered_parts = '{STEERING}', is_withdrawn = true`);

  expect(await readPurchase(customer, purchase)).toEqual(purchase);
});

test.each([
  [{ odometerKm: 11_999 }, 'ODOMETER_BELOW_RECORD'],
  [{ odometerKm: 80_001 }, 'ODOMETER_OVER_PLAN_LIMIT'],
  [{ odometerKm: 1e30 }, 'ODOMETER_OVER_PLAN_LIMIT'],
  [{ odometerKm: 12_000.5 }, 'INVALID_REQUEST'],
  [{ price: PLAN_PRICE - 1 }, 'PRICE_CHANGED'],
  [{ price: PLAN_PRICE + 1 }, 'PRICE_CHANGED'],
])('an order with %j is refused as %s', async (overrides, code) => {
  const { customer, vehicle, order } = await createBuyer(backend);

  expect(await createPurchase(customer, { ...order, ...overrides })).toMatchObject({ code });
  expect(await listPurchases(backend, vehicle)).toEqual([]);
});

test("another model's plan cannot be bought", async () => {
  const { customer, order } = await createBuyer(backend);
  const { plan } = await createBuyer(backend);

  expect(await createPurchase(customer, { ...order, planId: plan.id })).toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a withdrawn plan cannot be bought', async () => {
  const { customer, order } = await createBuyer(backend, {}, { is_withdrawn: true });

  expect(await createPurchase(customer, order)).toMatchObject({ code: 'PLAN_WITHDRAWN' });
});

test('a plan cannot be bought after its last day', async () => {
  const { customer, order } = await createBuyer(backend, {}, { max_vehicle_age_days: 200 });
  backend.clock.advanceBy(DAY_MS);

  expect(await createPurchase(customer, order)).toMatchObject({ code: 'VEHICLE_TOO_OLD' });
});

test('a PENDING purchase blocks another, and the refusal names it', async () => {
  const { customer, order } = await createBuyer(backend);
  const { id } = await createPurchase(customer, order);

  expect(await createPurchase(customer, order)).toMatchObject({
    code: 'PURCHASE_PENDING',
    existingId: id,
  });
});

test('an ACTIVE purchase blocks another', async () => {
  const { customer, order } = await createBuyer(backend);
  await buyPlan(backend, customer, order);

  expect(await createPurchase(customer, order)).toMatchObject({ code: 'ALREADY_COVERED' });
});

test('the database itself refuses overlapping purchases', async () => {
  const { customer, order } = await createBuyer(backend);
  const failed = await cancelPurchase(customer, await createPurchase(customer, order));
  await createPurchase(customer, order);

  await expect(
    backend.admin.query(`UPDATE warranty_purchases SET status = 'PENDING' WHERE id = $1`, [
      failed.id,
    ]),
  ).rejects.toMatchObject({ code: '23P01' });
});

test('two customers can use the same idempotency key', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const first = await createBuyer(backend);
  const second = await createBuyer(backend);
  await first.customer.post('/warranty-purchases', first.order, headers);

  const { body } = await second.customer.post('/warranty-purchases', second.order, headers);

  expect(body.vehicleId).toBe(second.vehicle.id);
});

test('staff cannot activate a purchase', async () => {
  await expect(
    backend.staff.query(`UPDATE warranty_purchases SET status = 'ACTIVE'`),
  ).rejects.toThrow('permission denied');
});

test('a server without a payment gateway lists plans and refuses purchases', async () => {
  const { customer, vehicle, order } = await createBuyer(backend);
  const server = await startServer(backend.settings, {
    ...backend.services,
    paymentGateway: undefined,
  });
  const client = createApiClient(server.url, customer.token);

  const offers = await client.get(`/vehicles/${vehicle.id}/warranty-plans`);
  const refusal = await createPurchase(client, order);
  await server.stop();

  expect(offers.body.items).toHaveLength(1);
  expect(refusal.code).toBe('PAYMENTS_UNAVAILABLE');
});
