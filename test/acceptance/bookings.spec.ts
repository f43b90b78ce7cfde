import { formatInstant } from '@vos/domain/values/date-format';
import {
  addDeliveryUpdate,
  createBooking,
  createLinkedBooking,
  moveBooking,
  setEstimatedDate,
} from '../support/builders/bookings';
import { waitUntil } from '../support/wait-until';
import { expect, test } from './support/fixtures';

async function ensureSpecifiedBooking(backend) {
  const { rowCount } = await backend.staff.query(
    `SELECT FROM bookings WHERE booking_no = 'BK-240117'`,
  );
  if (rowCount === 0)
    await createBooking(backend, { booking_no: 'BK-240117', registered_phone: '+919800000001' });
}

async function linkBooking(phone, reference) {
  await phone.getButton('Link a booking').click();
  await phone.getField('Booking number').fill(reference);
  await phone.getButton(/^Link$/).click();
}

test('acceptance check 2: linking a booking shows its card at Booked', async ({
  phone,
  backend,
}) => {
  await ensureSpecifiedBooking(backend);
  await phone.signIn({ phone: '+919800000001' });

  await linkBooking(phone, 'BK-240117');

  await expect(phone.getButton(/Shikhar/)).toContainText('Booked');
});

test("acceptance check 3: someone else's booking is refused", async ({
  phone,
  backend,
  customer,
}) => {
  await ensureSpecifiedBooking(backend);
  await phone.signIn(customer);

  await linkBooking(phone, 'BK-240117');

  await expect(phone.getText('This booking is registered to another number')).toBeVisible();
  expect((await customer.get('/bookings')).body.items).toEqual([]);
});

test('acceptance check 5: a move to IN_TRANSIT is pushed and shows a pin with its time', async ({
  phone,
  backend,
  customer,
}) => {
  const booking = await createLinkedBooking(backend, customer);
  await phone.signIn(customer);
  const listPushes = await phone.waitForPushRegistration();

  const update = await addDeliveryUpdate(backend, booking, {
    leg: 'STOCKYARD',
    lat: 19.99,
    lng: 73.78,
  });
  await moveBooking(backend, booking, 'IN_TRANSIT');
  await phone.tapPush(await waitUntil(() => listPushes()[0]));

  await expect(phone.getButton('Your car: Stockyard')).toBeInViewport();
  await expect(phone.getText(formatInstant(update.at, 'en')).first()).toBeVisible();
});

test('a push tapped while signed out opens its screen after sign-in', async ({
  phone,
  backend,
  customer,
}) => {
  const booking = await createLinkedBooking(backend, customer);

  await phone.launch({ screen: 'BookingDetail', id: booking.id });
  await phone.completeSignIn(customer);

  await expect(phone.getText(booking.booking_no)).toBeVisible();
});

test.describe('with Booking detail open', () => {
  let booking;

  test.beforeEach(async ({ phone, backend, customer }) => {
    booking = await createLinkedBooking(backend, customer, { amount_paid: 12_345_600 });
    await phone.signIn(customer);
    await phone.getButton(/Shikhar/).click();
    await phone.getText('₹1,23,456').waitFor();
  });

  test('the timeline follows each stage live', async ({ page, backend }) => {
    const currentStep = page
      .getByRole('listitem')
      .filter({ has: page.getByRole('img', { name: 'Current step' }) });

    for (const label of ['Documents', 'Allotted', 'Invoiced', 'In transit', 'Ready']) {
      await moveBooking(backend, booking, label.toUpperCase().replace(' ', '_'));
      await expect(currentStep).toContainText(label);
    }
  });

  test('the delivered car appears under Vehicles', async ({ phone, backend }) => {
    await moveBooking(backend, booking, 'DELIVERED');
    await phone.getButton('View your car').waitFor();

    await phone.goBack();
    await phone.getTab('Vehicles').click();

    await expect(phone.getButton(/Registration pending/)).toContainText('Monsoon Blue');
  });

  test('the dealer can be called', async ({ phone }) => {
    await phone.getButton('Call dealer').click();

    await expect(phone.getSystemToast()).toHaveText('Dialling +912000000101');
  });

  test('tracking shows no map and "To be confirmed" until staff give them', async ({
    phone,
    page,
  }) => {
    await phone.getButton('Delivery tracking').click();

    await expect(phone.getText('To be confirmed')).toBeVisible();
    await expect(page.getByRole('region', { name: /^Map/ })).toBeHidden();
  });

  test('tracking shows each change of the estimate with its reason', async ({ phone, backend }) => {
    await phone.getButton('Delivery tracking').click();

    await setEstimatedDate(backend, booking, '2027-02-10');
    await setEstimatedDate(backend, booking, '2027-02-14', 'Fog on the highway');

    await expect(phone.getText('14 Feb 2027 · Fog on the highway')).toBeVisible();
    await expect(phone.getText('10 Feb 2027')).toBeVisible();
  });

  test('a booking that staff unlink disappears', async ({ phone, backend }) => {
    await backend.staff.query(
      `UPDATE bookings SET registered_phone = '+919800000099' WHERE id = $1`,
      [booking.id],
    );

    await expect(phone.getText(/can't find this in your account/)).toBeVisible();
  });
});
