import { resellVehicle } from '../../support/builders/vehicles';
import {
  buyPlan,
  chargeCard,
  createBuyer,
  createPurchase,
  readPurchase,
  runSettlementJob,
} from '../../support/builders/warranty';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

let seller, newOwner, vehicle, order;
beforeEach(async () => {
  ({ customer: seller, vehicle, order } = await createBuyer(backend));
  newOwner = await signInCustomer(backend);
});

async function transferVehicle() {
  await resellVehicle(backend, vehicle, newOwner.phone);
  await newOwner.post('/bookings/link', { reference: vehicle.vin });
}

test("the new owner gets the cover without the seller's payment reference", async () => {
  const purchase = await buyPlan(backend, seller, order);

  await transferVehicle();

  expect(await readPurchase(newOwner, purchase)).toEqual({ ...purchase, paymentId: null });
});

test.each(['', '/certificate'])(
  'GET /warranty-purchases/:id%s follows the vehicle',
  async (suffix) => {
    const path = `/warranty-purchases/${(await buyPlan(backend, seller, order)).id}${suffix}`;

    await transferVehicle();

    expect((await seller.get(path)).status).toBe(404);
    expect((await newOwner.get(path)).status).toBe(200);
  },
);

test("the seller's PENDING purchase blocks the new owner without revealing its id", async () => {
  const { id } = await createPurchase(seller, order);
  await transferVehicle();

  const refusal = await createPurchase(newOwner, order);
  const detail = await newOwner.get(`/vehicles/${vehicle.id}`);

  expect(refusal.code).toBe('PURCHASE_PENDING');
  expect(JSON.stringify([refusal, detail.body])).not.toContain(id);
});

test('a PENDING purchase paid before the resale covers the new owner', async () => {
  const purchase = await createPurchase(seller, order);
  await chargeCard(backend, purchase);
  await transferVehicle();

  await runSettlementJob(backend);

  expect((await readPurchase(newOwner, purchase)).status).toBe('ACTIVE');
});
