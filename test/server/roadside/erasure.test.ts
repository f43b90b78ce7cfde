import { LOCATION_RETENTION_DAYS } from '@vos/domain/roadside/requests';
import { DAY_MS } from '@vos/domain/values/duration';
import {
  createRoadsideRequest,
  listRoadsideRows,
  NEAR_LONAVALA,
  updateRoadsideRequest,
} from '../../support/builders/roadside';
import { createOwnedVehicle, resellVehicle } from '../../support/builders/vehicles';
import { generatePhone, signInCustomer, subscribeToPushes } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';

const NO_LOCATION = { lat: null, lng: null, accuracy_metres: null, landmark: null };

const backend = setUpBackend();
let customer;
let vehicle;
let request;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  vehicle = await createOwnedVehicle(backend, customer);
  request = await createRoadsideRequest(customer, vehicle, {
    landmark: 'Outside my house',
    accuracyMetres: 8,
  });
});

function runErasureAtAge(ageMs) {
  backend.clock.freezeAt(Date.parse(request.createdAt) + ageMs);
  return backend.runTask('erase_roadside_locations');
}

describe.each([
  ['a resale', () => resellVehicle(backend, vehicle, generatePhone())],
  [
    'an account deletion',
    () => backend.admin.query('DELETE FROM users WHERE id = $1', [customer.id]),
  ],
  ['the end of the retention period', () => runErasureAtAge(LOCATION_RETENTION_DAYS * DAY_MS)],
])('%s', (_description, triggerErasure) => {
  test('erases the location of a resolved request', async () => {
    await updateRoadsideRequest(backend, request, { status: 'RESOLVED' });

    await triggerErasure();

    expect(await listRoadsideRows(backend, vehicle)).toMatchObject([
      { status: 'RESOLVED', ...NO_LOCATION },
    ]);
  });

  test('cancels a live request and erases its location', async () => {
    await triggerErasure();

    expect(await listRoadsideRows(backend, vehicle)).toMatchObject([
      { status: 'CANCELLED', ...NO_LOCATION },
    ]);
  });
});

test('a location is kept until the retention period ends', async () => {
  await runErasureAtAge(LOCATION_RETENTION_DAYS * DAY_MS - 1);

  expect(await listRoadsideRows(backend, vehicle)).toMatchObject([NEAR_LONAVALA]);
});

test('the seller is told that a resale cancelled the request', async () => {
  const listPushes = await subscribeToPushes(backend, customer);

  await resellVehicle(backend, vehicle, generatePhone());
  await waitForJobs(backend);

  expect(listPushes().map(({ title }) => title)).toContain('Roadside request cancelled');
});

test("the buyer cannot read the seller's request", async () => {
  const buyer = await signInCustomer(backend);
  await resellVehicle(backend, vehicle, buyer.phone);
  await buyer.post('/bookings/link', { reference: vehicle.vin });

  expect((await buyer.get(`/roadside-requests/${request.id}`)).status).toBe(404);
});

test('the seller no longer sees the plate', async () => {
  await resellVehicle(backend, vehicle, generatePhone());

  expect((await customer.get(`/roadside-requests/${request.id}`)).body.regNo).toBeNull();
});
