import { toIndiaDate } from '@vos/domain/values/india-time';
import { appointmentStrings } from '../../mobile/src/features/service/appointment/strings';
import { slotStrings } from '../../mobile/src/features/service/slots/strings';
import { serviceStrings } from '../../mobile/src/features/service/strings';
import { wizardStrings } from '../../mobile/src/features/service/wizard/strings';
import { commonStrings } from '../../mobile/src/i18n/common-strings';
import {
  countBookedSeats,
  createAppointment,
  createCentre,
  getSlotStart,
} from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import {
  createRegularCustomer,
  getDayChoice,
  getTimeChoice,
  openWizard,
  submitOdometer,
} from './support/service';

describeInBothLanguages((language) => {
  const t = serviceStrings[language];
  const translateWizard = wizardStrings[language];
  const translateAppointment = appointmentStrings[language];
  const translateSlot = slotStrings[language];
  // Each language has its own area, since both tests may run on one database.
  const latitude = language === 'hi' ? 19.9 : 19.2;
  test.use({ permissions: ['geolocation'], geolocation: { latitude, longitude: 72.9 } });

  test('each step of booking is accessible', async ({ phone, page, backend, customer }) => {
    const { addSlot } = await createRegularCustomer(backend, customer);
    const otherVehicle = await createOwnedVehicle(backend, customer, {
      model: 'Dhara',
      colour: 'Thar Copper',
    });
    const nearestCentre = await createCentre(backend, {
      name: `Konkan Motors (${language})`,
      address: 'Ghodbunder Road',
      city: 'Thane',
      lat: latitude,
      lng: 72.96,
    });
    const slot = await addSlot(2, '09:00');
    for (const time of ['10:00', '11:00', '12:00', '14:00']) await addSlot(2, time);
    const fullSlot = await addSlot(3, '10:00');
    await createAppointment(backend, otherVehicle, { slot: fullSlot });
    await phone.signIn(customer);

    await openWizard(phone);
    await expect(phone.getText(translateWizard('alreadyBooked'))).toBeVisible();
    await phone.auditScreen('service-vehicle');

    await page.getByRole('radio', { name: 'Shikhar' }).click();
    await phone.getButton(translateWizard('chooseTown')).click();
    await phone.auditScreen('service-town');

    await phone.getButton(translateWizard('useLocation')).click();
    await phone.getButton(translateWizard('showMap')).click();
    const marker = page.getByTitle(nearestCentre.name);
    await expect(marker).toBeVisible();
    await phone.auditScreen('service-centre');

    await marker.click();
    await phone.getButton(translateWizard('chooseCentre')).click();
    await submitOdometer(phone, '1,25,000');
    await expect(phone.getText(translateWizard('jumpTitle'))).toBeVisible();
    await phone.auditScreen('service-jump');

    await phone.getButton(translateWizard('jumpConfirm')).click();
    await expect(phone.getText(translateSlot('noSlotsTitle'))).toBeVisible();
    await phone.auditScreen('service-no-slots');

    await phone.goBack();
    await phone.goBack();
    await phone.getButton(translateWizard('lastUsed')).click();
    await phone.getButton(translateWizard('next')).click();
    await getDayChoice(phone, toIndiaDate(fullSlot.start)).click();
    await phone.getButton(translateSlot('joinWaitingList')).click();
    await expect(phone.getText(translateSlot('waitingText'))).toBeVisible();
    await phone.auditScreen('service-waiting');

    await phone.getButton(translateSlot('leaveWaitingList')).click();
    await expect(phone.getText(translateSlot('fullText'))).toBeVisible();
    await getDayChoice(phone, toIndiaDate(slot.start)).click();
    await phone.auditScreen('service-slot');

    await getTimeChoice(phone, slot).click();
    await phone.goOffline();
    await expect(phone.getButton(translateWizard('confirm'))).toBeDisabled();
    await phone.auditScreen('service-review');

    await phone.getButton(commonStrings[language]('close')).click();
    await phone.getButton(translateWizard('exit')).click();
    await expect(phone.getButton(t('book'))).toBeDisabled();
  });

  test('rescheduling, cancelling and the history are accessible', async ({
    phone,
    backend,
    customer,
  }) => {
    const { vehicle, addSlot } = await createRegularCustomer(backend, customer, {
      odometer_km: 9800,
    });
    for (const [dayOffset, km] of [
      [-40, 6000],
      [-10, 9800],
    ]) {
      await createAppointment(backend, vehicle, {
        service_type: 'REPAIR',
        slot_start: getSlotStart(backend, dayOffset),
        status: 'COMPLETED',
        final_odometer_km: km,
        work_done: 'Front brake pads replaced.',
      });
    }
    await createAppointment(backend, vehicle, { slot: await addSlot(3, '10:00') });
    const targetSlot = await addSlot(4, '15:00');
    await phone.signIn(customer);
    await expect(phone.getText(t('nextAppointment'))).toBeVisible();
    await phone.auditScreen('service-home');

    await phone.getButton('Nilgiri Green').click();
    await expect(phone.getText(t('history'))).toBeVisible();
    await phone.auditScreen('service-vehicle-detail');

    await phone.getButton(t('fullHistory')).click();
    await expect(phone.getText('First check-up. No faults found.')).toBeVisible();
    await phone.auditScreen('service-history');

    await phone.goBack();
    await phone.getButton(t('viewAppointment')).click();
    await phone.getButton(translateAppointment('reschedule')).click();
    await getTimeChoice(phone, targetSlot).click();
    await phone.auditScreen('appointment-reschedule');

    await phone.getButton('3:00').click();
    await expect(phone.getButton(translateAppointment('directions'))).toBeVisible();
    expect(await countBookedSeats(backend, targetSlot)).toBe(1);
    await phone.auditScreen('appointment');

    await phone.getButton(translateAppointment('cancel')).click();
    await phone.auditScreen('appointment-cancel');

    await phone.getButton(translateAppointment('cancelConfirm')).click();
    await expect(phone.getText(t('status.CANCELLED'))).toBeVisible();
    expect(await countBookedSeats(backend, targetSlot)).toBe(0);
    await phone.auditScreen('appointment-cancelled');
  });
});
