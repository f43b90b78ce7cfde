import {
  addDeliveryUpdate,
  createLinkedBooking,
  setEstimatedDate,
} from '../../support/builders/bookings';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let customer;
let booking;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  booking = await createLinkedBooking(backend, customer);
});

const getBooking = async () => (await customer.get(`/bookings/${booking.id}`)).body;

test('a new booking has no estimate and no position', async () => {
  expect(await getBooking()).toMatchObject({
    etaDate: null,
    etaHistory: [],
    lastPosition: null,
    deliveryUpdates: [],
  });
});

test('the pin is the latest update with a position, whatever the order of arrival', async () => {
  await addDeliveryUpdate(backend, booking, { leg: 'DEALER', at: '2027-01-03T00:00:00Z' });
  await addDeliveryUpdate(backend, booking, {
    leg: 'STOCKYARD',
    lat: 25.4,
    lng: 78.5,
    at: '2027-01-02T00:00:00Z',
  });
  await addDeliveryUpdate(backend, booking, {
    leg: 'FACTORY',
    lat: 18.7,
    lng: 73.8,
    at: '2027-01-01T00:00:00Z',
  });

  expect((await getBooking()).lastPosition).toMatchObject({
    leg: 'STOCKYARD',
    lat: 25.4,
    at: '2027-01-02T00:00:00.000Z',
  });
});

test('the pin and the first leg outlast a page of later updates', async () => {
  await addDeliveryUpdate(backend, booking, { lat: 18.7, lng: 73.8, at: '2020-01-01T00:00:00Z' });
  for (let index = 0; index < 50; index += 1)
    await addDeliveryUpdate(backend, booking, { leg: 'STOCKYARD' });

  const { lastPosition, deliveryLegs } = await getBooking();

  expect(lastPosition.lat).toBe(18.7);
  expect(deliveryLegs).toContainEqual({ leg: 'FACTORY', at: '2020-01-01T00:00:00.000Z' });
});

test.each([
  [{ lat: 18.7 }, 'lat and lng are given together'],
  [{ lat: 91, lng: 73 }, 'a latitude is between -90 and 90'],
  [{ lat: 'NaN', lng: 73 }, 'a latitude is between -90 and 90'],
  [{ at: 'infinity' }, 'a time is in the years 1950 to 2099'],
])('the update %j is refused with the reason', async (fields, expectedMessage) => {
  await expect(addDeliveryUpdate(backend, booking, fields)).rejects.toThrow(expectedMessage);
});

test('each change of the estimate is kept with its own reason', async () => {
  await setEstimatedDate(backend, booking, '2027-02-10', 'Fog on the highway');
  await setEstimatedDate(backend, booking, '2027-02-10', 'No change');
  await backend.staff.query(`UPDATE bookings SET eta_date = '2027-02-12' WHERE id = $1`, [
    booking.id,
  ]);

  expect((await getBooking()).etaHistory).toMatchObject([
    { etaDate: '2027-02-12', reason: null },
    { etaDate: '2027-02-10', reason: 'Fog on the highway' },
  ]);
});
