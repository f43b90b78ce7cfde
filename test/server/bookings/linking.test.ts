import { HOUR_MS } from '@vos/domain/values/duration';
import { createBooking, createLinkedBooking, moveBooking } from '../../support/builders/bookings';
import { createOwnedVehicle, createVehicle, resellVehicle } from '../../support/builders/vehicles';
import { generatePhone, signInCustomer } from '../../support/customers';
import { runWithFailingWrites } from '../../support/database-faults';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let customer;

beforeEach(async () => {
  customer = await signInCustomer(backend);
});

const linkReference = (reference, client = customer) =>
  client.post('/bookings/link', { reference });
const getHome = async (client = customer) => (await client.get('/home')).body;

describe('by booking number', () => {
  test('nothing links by itself', async () => {
    await createBooking(backend, { registered_phone: customer.phone });

    expect((await getHome()).bookings).toEqual([]);
  });

  test.each([
    ['BK-240117', ' bk-240117 '],
    ['BK-240118', 'BK240118'],
    ['BK-240119', '\u200EBK–२४०११९'],
  ])('%s is found when typed as %j', async (bookingNo, typed) => {
    await createBooking(backend, { booking_no: bookingNo, registered_phone: customer.phone });

    await linkReference(typed);

    expect((await getHome()).bookings).toMatchObject([{ bookingNo, stage: 'BOOKED' }]);
  });

  test('linking twice succeeds', async () => {
    const booking = await createLinkedBooking(backend, customer);

    expect(await linkReference(booking.booking_no)).toMatchObject({
      status: 200,
      body: { bookingId: booking.id },
    });
  });

  test("another number's booking is refused", async () => {
    const booking = await createBooking(backend);

    const { body } = await linkReference(booking.booking_no);

    expect(body.title).toBe('This booking is registered to another number');
    expect((await getHome()).bookings).toEqual([]);
  });

  test.each(['BK-000000', '', '---'])(
    'the unknown number %j is reported as unknown',
    async (reference) => {
      expect((await linkReference(reference)).body.code).toBe('REFERENCE_NOT_FOUND');
    },
  );

  test("the next holder of a reissued number cannot link the previous holder's booking", async () => {
    const booking = await createLinkedBooking(backend, customer);
    await backend.staff.query('UPDATE users SET phone = NULL WHERE id = $1', [customer.id]);
    const nextHolder = await signInCustomer(backend, { phone: customer.phone });

    expect((await linkReference(booking.booking_no, nextHolder)).status).toBe(403);
  });

  test('correcting the registered phone unlinks the booking', async () => {
    const booking = await createLinkedBooking(backend, customer);

    await backend.staff.query('UPDATE bookings SET registered_phone = $2 WHERE id = $1', [
      booking.id,
      generatePhone(),
    ]);

    expect((await customer.get(`/bookings/${booking.id}`)).status).toBe(404);
  });

  test('the first linked booking fills the name', async () => {
    await createLinkedBooking(backend, customer, { customer_name: 'Asha Kulkarni' });
    await createLinkedBooking(backend, customer, { customer_name: 'A. Kulkarni' });

    expect((await customer.get('/me')).body.name).toBe('Asha Kulkarni');
  });

  test('a booking delivered before linking brings its vehicle', async () => {
    const booking = await createBooking(backend, { registered_phone: customer.phone });
    await moveBooking(backend, booking, 'DELIVERED');

    await linkReference(booking.booking_no);

    expect((await getHome()).vehicles).toMatchObject([{ vin: booking.vin }]);
  });
});

describe('the cap on failures', () => {
  const linkUnknownReferences = (count) =>
    Promise.all(Array.from({ length: count }, () => linkReference('BK-0')));

  test('of 15 parallel guesses, 10 are evaluated', async () => {
    const responses = await linkUnknownReferences(15);

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(404),
      ...Array(5).fill(429),
    ]);
  });

  test('it lifts after an hour', async () => {
    await linkUnknownReferences(11);
    backend.clock.advanceBy(HOUR_MS);

    expect((await linkReference('BK-0')).status).toBe(404);
  });

  test('a failure of the database does not count', async () => {
    await linkUnknownReferences(9);
    const booking = await createBooking(backend, { registered_phone: customer.phone });
    const failed = await runWithFailingWrites(backend, 'bookings', () =>
      linkReference(booking.booking_no),
    );

    expect([failed.status, (await linkReference(booking.booking_no)).status]).toEqual([500, 200]);
  });

  test('a successful link does not count', async () => {
    await linkUnknownReferences(9);
    const booking = await createLinkedBooking(backend, customer);

    expect((await linkReference(booking.booking_no)).status).toBe(200);
  });
});

describe('by registration number or VIN', () => {
  test('a Bharat series plate matches however it is spaced', async () => {
    const vehicle = await createVehicle(backend, {
      registered_phone: customer.phone,
      reg_no: '22 BH 1234 AB',
    });

    expect((await linkReference('22bh-1234ab')).body).toEqual({
      bookingId: null,
      vehicleId: vehicle.id,
    });
  });

  test('a VIN matches in lower case', async () => {
    const vehicle = await createVehicle(backend, { registered_phone: customer.phone });

    expect((await linkReference(vehicle.vin.toLowerCase())).body.vehicleId).toBe(vehicle.id);
  });

  test("someone else's plate gets the same answer as an unknown one", async () => {
    const vehicle = await createVehicle(backend, { registered_phone: generatePhone() });

    expect((await linkReference(vehicle.reg_no)).body).toEqual(
      (await linkReference('DL 1 ZZ 9999')).body,
    );
  });
});

describe('after a resale', () => {
  test('the vehicle moves from the seller to the buyer who links it', async () => {
    const vehicle = await createOwnedVehicle(backend, customer);
    const buyer = await signInCustomer(backend);

    await resellVehicle(backend, vehicle, buyer.phone);
    await linkReference(vehicle.reg_no, buyer);

    expect((await getHome()).vehicles).toEqual([]);
    expect((await getHome(buyer)).vehicles).toMatchObject([{ id: vehicle.id }]);
  });

  test("the seller's old booking does not bring it back", async () => {
    const booking = await moveBooking(
      backend,
      await createLinkedBooking(backend, customer),
      'DELIVERED',
    );
    await resellVehicle(backend, { id: booking.vehicle_id }, generatePhone());

    await linkReference(booking.booking_no);

    expect((await getHome()).vehicles).toEqual([]);
  });

  test("the seller's old booking no longer points to it", async () => {
    const booking = await moveBooking(
      backend,
      await createLinkedBooking(backend, customer),
      'DELIVERED',
    );

    await resellVehicle(backend, { id: booking.vehicle_id }, generatePhone());

    expect((await customer.get(`/bookings/${booking.id}`)).body.vehicleId).toBeNull();
  });
});

test('an owner who changes number keeps the vehicle', async () => {
  const vehicle = await createOwnedVehicle(backend, customer);
  const phone = generatePhone();

  await backend.staff.query('UPDATE users SET phone = $2 WHERE id = $1', [customer.id, phone]);
  await backend.staff.query('UPDATE vehicles SET registered_phone = $2 WHERE user_id = $1', [
    customer.id,
    phone,
  ]);

  expect((await getHome(await signInCustomer(backend, { phone }))).vehicles).toMatchObject([
    { id: vehicle.id },
  ]);
});
