import { accountStrings } from '../../mobile/src/features/account/strings';
import { authStrings } from '../../mobile/src/features/auth/strings';
import { documentStrings } from '../../mobile/src/features/documents/strings';
import { profileStrings } from '../../mobile/src/features/profile/strings';
import { createLinkedBooking, moveBooking } from '../support/builders/bookings';
import { createAppointment } from '../support/builders/service';
import { createVehicleWithPlan } from '../support/builders/warranty';
import { drawCardPhoto, submitPanCard } from './support/documents';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { getBuyButton } from './support/warranty';

test('a cold start offline shows screens that were never opened, with writes disabled', async ({
  phone,
  backend,
  customer,
}) => {
  const booking = await createLinkedBooking(backend, customer);
  const pastBooking = await createLinkedBooking(backend, customer);
  await moveBooking(backend, pastBooking, 'CANCELLED');
  const { vehicle } = await createVehicleWithPlan(backend, customer);
  await createAppointment(backend, vehicle);
  await phone.signIn(customer);
  await phone.waitUntilStored(`["booking","${pastBooking.id}"]`);
  await phone.goOffline();
  await phone.launch();

  async function openCachedScreen(buttonName, expectedText) {
    await phone.getButton(buttonName).click();
    await expect(phone.getText(expectedText)).toBeVisible();
    await expect(phone.getText(/^Last updated/)).toBeVisible();
  }

  await openCachedScreen(/Monsoon Blue/, booking.booking_no);
  await phone.goBack();

  await openCachedScreen('All bookings', pastBooking.booking_no);
  await openCachedScreen(pastBooking.booking_no, 'Booking details');
  await phone.goBack();
  await phone.goBack();

  await phone.getTab('Vehicles').click();
  await openCachedScreen(vehicle.reg_no, vehicle.vin);
  await expect(getBuyButton(phone)).toBeDisabled();
  await openCachedScreen('View appointment', 'Change of plan?');
  await expect(phone.getButton('Reschedule')).toBeDisabled();
  await expect(phone.getButton('Cancel appointment')).toBeDisabled();
  await expect(phone.getText('You are offline. Connect to do this.').first()).toBeVisible();
});

test('a server that stops answering undoes the change and disables writes until it answers', async ({
  phone,
  page,
  customer,
}) => {
  const toggle = page.getByRole('switch', { name: 'Order and delivery' });
  await phone.signIn(customer);
  await phone.getTab('Profile').click();
  await toggle.waitFor();
  await page.clock.install();
  await page.route('**/api/**', () => undefined);

  await Promise.all([
    page.waitForRequest((request) => request.method() === 'PATCH'),
    page.getByRole('radio', { name: 'हिन्दी' }).click(),
  ]);
  await page.clock.fastForward(10_000);
  await expect(phone.getText(/^Last updated/)).toBeVisible();
  await expect(toggle).toBeDisabled();

  await page.unroute('**/api/**');
  await page.clock.fastForward(3000);
  await expect(toggle).toBeEnabled();
});

describeInBothLanguages((language) => {
  const t = accountStrings[language];

  test('signing out offline warns of a queued photo, wipes the phone and ends the session later', async ({
    phone,
    backend,
    customer,
  }) => {
    const booking = await createLinkedBooking(backend, customer);
    await customer.delete('/auth/session');
    await phone.signIn(customer);
    await phone.waitUntilStored('stageHistory');
    await phone.goOffline();
    await phone.launch({ screen: 'Documents', id: booking.id });
    await submitPanCard(phone, await drawCardPhoto('good'));
    await phone.getText(documentStrings[language]('status.WAITING')).waitFor();
    await phone.goBack();

    await phone.getTab(profileStrings[language]('title')).click();
    await phone.getButton(t('signOut')).click();
    await expect(phone.getText(t('queuedPhotos', { count: 1 }))).toBeVisible();
    await phone.auditScreen('profile-sign-out-warning');
    await phone.getButton(t('signOutConfirm')).click();
    await expect(phone.getField(authStrings[language]('phoneLabel'))).toBeVisible();
    await expect
      .poll(async () => JSON.stringify(await phone.readStoredFiles()))
      .not.toContain(customer.id);

    await phone.goOnline();
    await expect
      .poll(() => backend.admin.query('SELECT FROM sessions WHERE user_id = $1', [customer.id]))
      .toMatchObject({ rowCount: 0 });
  });
});
