import { insertRow } from '../../dev/database/insert-row';
import { createDealer, ensureModel } from '../support/builders/catalogue';
import { NEAR_LONAVALA } from '../support/builders/roadside';
import { createAppointment, signInOwner } from '../support/builders/service';
import { createVehicle } from '../support/builders/vehicles';
import { createBuyer, PLAN_PRICE } from '../support/builders/warranty';
import { generatePhone, signInCustomer } from '../support/customers';
import { setUpBackend } from '../support/set-up-backend';

const backend = setUpBackend();

test("a vehicle inserted for a customer is registered to that customer's phone", async () => {
  const customer = await signInCustomer(backend);

  const vehicle = await insertRow(backend.admin, 'vehicles', {
    user_id: customer.id,
    vin: 'SB308IN2417052',
    model: await ensureModel(backend),
    delivered_on: '2004-01-17',
  });

  expect(vehicle.registered_phone).toBe(customer.phone);
});

test("a booking inserted for a customer is registered to that customer's phone", async () => {
  const customer = await signInCustomer(backend);

  const booking = await insertRow(backend.admin, 'bookings', {
    user_id: customer.id,
    booking_no: 'BK-240117',
    model: await ensureModel(backend),
    variant: 'LX',
    colour: 'Red',
    dealer_id: (await createDealer(backend)).id,
    amount_paid: 0,
  });

  expect(booking.registered_phone).toBe(customer.phone);
});

test('a past visit with one reading enters the service history', async () => {
  const owner = await signInOwner(backend);

  await createAppointment(backend, owner.vehicle, { status: 'COMPLETED', odometer_km: 9000 });

  const { serviceHistory } = (await owner.get(`/vehicles/${owner.vehicle.id}`)).body;
  expect(serviceHistory).toMatchObject([{ finalOdometerKm: 9000 }]);
});

describe('a roadside request that staff insert', () => {
  const insertRequest = (vehicle) =>
    insertRow(backend.staff, 'roadside_requests', {
      vehicle_id: vehicle.id,
      issue: 'BATTERY',
      ...NEAR_LONAVALA,
      status: 'EN_ROUTE',
      eta_min: 20,
    });

  test("is on the owner's Home with its ETA", async () => {
    const owner = await signInOwner(backend);

    await insertRequest(owner.vehicle);

    expect((await owner.get('/home')).body.roadsideRequests).toMatchObject([
      { etaMin: 20, etaSetAt: expect.any(String) },
    ]);
  });

  test('is refused for a vehicle that no customer has linked', async () => {
    const vehicle = await createVehicle(backend, { registered_phone: generatePhone() });

    await expect(insertRequest(vehicle)).rejects.toThrow('is not linked to a customer');
  });
});

test("cover that was sold outside the app takes its plan's terms", async () => {
  const { customer, vehicle, plan } = await createBuyer(backend);

  await insertRow(backend.admin, 'warranty_purchases', {
    vehicle_id: vehicle.id,
    plan_id: plan.id,
    payment_id: 'receipt-1042',
    status: 'ACTIVE',
    starts_on: '2028-03-16',
    ends_on: '2030-03-16',
  });

  expect((await customer.get(`/vehicles/${vehicle.id}`)).body.warrantyPurchases).toMatchObject([
    { years: 2, price: PLAN_PRICE, certificateNo: expect.stringMatching(/^EW-/) },
  ]);
});
