import { errors } from '@vos/domain/errors';
import { bookingDetailStrings } from '../../mobile/src/features/booking-detail/strings';
import { deliveryStrings } from '../../mobile/src/features/bookings/delivery-strings';
import { bookingStrings } from '../../mobile/src/features/bookings/strings';
import { homeStrings } from '../../mobile/src/features/home/strings';
import { vehicleStrings } from '../../mobile/src/features/vehicles/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import {
  addDeliveryUpdate,
  createLinkedBooking,
  moveBooking,
  setEstimatedDate,
} from '../support/builders/bookings';
import { ensureModel } from '../support/builders/catalogue';
import { describeInBothLanguages, expect, test } from './support/fixtures';

describeInBothLanguages((language) => {
  const t = bookingStrings[language];
  const common = commonStrings[language];

  test('each state of Home without a booking is accessible', async ({ phone, page, customer }) => {
    const stalledRoutes = [];
    await page.route('**/api/home', (route) => stalledRoutes.push(route));
    await phone.signIn(customer);
    await expect(page.getByRole('progressbar', { name: common('loading') })).toBeVisible();
    await phone.auditScreen('home-loading');

    await page.route('**/api/home', (route) =>
      route.fulfill({ status: 500, headers: { 'server-time': `${Date.now()}` }, json: {} }),
    );
    await Promise.all(stalledRoutes.map((route) => route.abort()));
    await expect(phone.getText(errors.INTERNAL_ERROR[language])).toBeVisible();
    await phone.auditScreen('home-error');

    await page.unroute('**/api/home');
    await phone.launch();
    await expect(phone.getText(homeStrings[language]('emptyTitle'))).toBeVisible();
    await phone.auditScreen('home-empty');

    await phone.getTab(vehicleStrings[language]('title')).click();
    await expect(phone.getText(vehicleStrings[language]('emptyTitle'))).toBeVisible();
    await phone.auditScreen('vehicles-empty');
  });

  test('each state of linking is accessible', async ({ phone, customer }) => {
    await phone.signIn(customer);
    await phone.getButton(t('link')).click();
    await phone.getField(t('referenceLabel')).fill('BK-1');
    await phone.getButton(t('linkSubmit')).click();
    await expect(phone.getText(errors.REFERENCE_NOT_FOUND[language])).toBeVisible();
    await phone.auditScreen('link-unknown');

    await phone.goOffline();
    await expect(phone.getButton(t('linkSubmit'))).toBeDisabled();
    await phone.auditScreen('link-offline');
  });

  test('each screen of an order in transit is accessible', async ({ phone, backend, customer }) => {
    const model = await ensureModel(backend, 'Sarit', 'SEDAN');
    const booking = await createLinkedBooking(backend, customer, {
      model,
      colour: 'Thar Copper',
      eta_date: '2027-02-10',
    });
    for (const stage of ['DOCUMENTS', 'INVOICED', 'IN_TRANSIT'])
      await moveBooking(backend, booking, stage);
    await setEstimatedDate(backend, booking, '2027-02-14', 'Fog on the highway');
    await addDeliveryUpdate(backend, booking, { note: 'Loaded at the Sanand plant' });
    await addDeliveryUpdate(backend, booking, {
      leg: 'STOCKYARD',
      lat: 21.17,
      lng: 72.83,
      note: 'Reached Surat',
    });
    await phone.signIn(customer);
    await expect(phone.getText(t('stage.IN_TRANSIT'))).toBeVisible();
    await expect(phone.getButton(t('link'))).toBeVisible();
    await phone.auditScreen('home-booking');

    await phone.getButton(/Thar Copper/).click();
    await expect(phone.getText(booking.booking_no)).toBeVisible();
    await phone.auditScreen('booking-detail');

    await phone.getButton(deliveryStrings[language]('title')).click();
    await expect(phone.getButton('Tarang Baner')).toBeVisible();
    await phone.auditScreen('delivery-tracking');

    await phone.waitUntilStored('Reached Surat');
    await phone.goOffline();
    await phone.launch();
    await expect(phone.getText(common('status.offline'))).toBeVisible();
    await phone.auditScreen('home-offline');
  });

  test('each screen of a finished order is accessible', async ({ phone, backend, customer }) => {
    const model = await ensureModel(backend, 'Lehar', 'HATCHBACK');
    await moveBooking(backend, await createLinkedBooking(backend, customer), 'CANCELLED');
    await moveBooking(
      backend,
      await createLinkedBooking(backend, customer, { model, colour: 'Kutch White' }),
      'DELIVERED',
    );
    await phone.signIn(customer);
    await expect(phone.getText('Lehar')).toBeVisible();
    await phone.auditScreen('home-vehicle');

    await phone.getButton(t('listTitle')).click();
    await expect(phone.getText(t('stage.CANCELLED'))).toBeVisible();
    await phone.auditScreen('booking-list');

    await phone.getButton(/Shikhar/).click();
    await expect(phone.getText(t('next.CANCELLED'))).toBeVisible();
    await phone.auditScreen('booking-cancelled');

    await phone.goBack();
    await phone.getButton(/Lehar/).click();
    await expect(phone.getButton(bookingDetailStrings[language]('viewVehicle'))).toBeVisible();
    await phone.auditScreen('booking-delivered');
  });
});
