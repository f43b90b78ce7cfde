import { BOOKING_STAGES, FINAL_STAGES } from '@vos/domain/bookings/stages';
import { toIndiaDate } from '@vos/domain/values/india-time';
import fc from 'fast-check';
import { createBooking, createLinkedBooking, moveBooking } from '../../support/builders/bookings';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

test('after any sequence of moves, the history holds exactly the forward ones', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...BOOKING_STAGES), { maxLength: 8 }),
    async (moves) => {
      let booking = await createBooking(backend);
      const expected = ['BOOKED'];

      for (const stage of moves) {
        const current = expected.at(-1);
        const isForward = BOOKING_STAGES.indexOf(stage) > BOOKING_STAGES.indexOf(current);
        if (isForward && !FINAL_STAGES.includes(current)) expected.push(stage);
        booking = await moveBooking(backend, booking, stage).catch(() => booking);
      }

      expect(booking.stage_history.map(({ stage }) => stage)).toEqual(expected);
    },
  );
  await fc.assert(property, { numRuns: 30 });
});

test.each([
  ['INVOICED', 'ALLOTTED', 'cannot move back from INVOICED to ALLOTTED'],
  ['DELIVERED', 'CANCELLED', 'is DELIVERED, which is final'],
  ['CANCELLED', 'READY', 'is CANCELLED, which is final'],
])('a move from %s to %s is refused with the reason', async (from, to, expectedMessage) => {
  const booking = await createBooking(backend, { stage: from });

  await expect(moveBooking(backend, booking, to)).rejects.toThrow(expectedMessage);
});

test('DELIVERED needs a VIN', async () => {
  const booking = await createBooking(backend, { vin: null });

  await expect(moveBooking(backend, booking, 'DELIVERED')).rejects.toThrow(
    'needs a vin to be DELIVERED',
  );
});

test('one VIN cannot be delivered twice', async () => {
  const { vin } = await createBooking(backend, { stage: 'DELIVERED' });

  await expect(
    moveBooking(backend, await createBooking(backend, { vin }), 'DELIVERED'),
  ).rejects.toThrow('already delivered');
});

test('DELIVERED creates the vehicle once, dated in Asia/Kolkata', async () => {
  const customer = await signInCustomer(backend);
  const booking = await createLinkedBooking(backend, customer);

  await moveBooking(backend, booking, 'DELIVERED');
  const { stage_history: history } = await moveBooking(backend, booking, 'DELIVERED');

  expect((await customer.get('/vehicles')).body.items).toMatchObject([
    {
      vin: booking.vin,
      colour: 'Monsoon Blue',
      regNo: null,
      odometerKm: 0,
      deliveredOn: toIndiaDate(history.at(-1).at),
    },
  ]);
});

test.each(FINAL_STAGES)('a %s booking leaves Home and stays in the list', async (stage) => {
  const customer = await signInCustomer(backend);

  await moveBooking(backend, await createLinkedBooking(backend, customer), stage);

  expect((await customer.get('/home')).body).toMatchObject({ bookings: [], hasPastBookings: true });
  expect((await customer.get('/bookings')).body.items).toMatchObject([{ stage }]);
});

test('the list of bookings has 50 rows a page', async () => {
  const customer = await signInCustomer(backend);
  for (let index = 0; index < 51; index += 1) await createLinkedBooking(backend, customer);

  const { body: firstPage } = await customer.get('/bookings');
  const { body: lastPage } = await customer.get(`/bookings?offset=${firstPage.nextOffset}`);

  expect([firstPage.items.length, lastPage.items.length, lastPage.nextOffset]).toEqual([
    50,
    1,
    null,
  ]);
});
