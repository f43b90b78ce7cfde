import { errors } from '@vos/domain/errors';
import { HOUR_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import { appointmentStrings } from '../../mobile/src/features/service/appointment/strings';
import { slotStrings } from '../../mobile/src/features/service/slots/strings';
import { serviceStrings } from '../../mobile/src/features/service/strings';
import { wizardStrings } from '../../mobile/src/features/service/wizard/strings';
import {
  createAppointment,
  createSlot,
  occupySeat,
  updateAppointment,
} from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { waitUntil } from '../support/wait-until';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import {
  chooseUsualCentre,
  createRegularCustomer,
  getDayChoice,
  getTimeChoice,
  submitOdometer,
} from './support/service';

describeInBothLanguages((language) => {
  const t = wizardStrings[language];
  const translateAppointment = appointmentStrings[language];

  test('acceptance check 7: an odometer below the stored one shows an error', async ({
    phone,
    page,
    backend,
    customer,
  }) => {
    await createRegularCustomer(backend, customer, { odometer_km: 12_000 });
    await phone.signIn(customer);

    await chooseUsualCentre(phone);
    await submitOdometer(phone, '11,000');

    await expect(page.getByRole('alert')).toHaveText(t('odometer.TOO_LOW', { min: '12,000' }));
    await phone.auditScreen('service-odometer-error');
  });

  test('acceptance check 8: Cancel is disabled an hour before the appointment', async ({
    phone,
    backend,
    customer,
  }) => {
    const slot = await createSlot(backend, { start: new Date(Date.now() + HOUR_MS) });
    await createAppointment(backend, await createOwnedVehicle(backend, customer), { slot });
    await phone.signIn(customer);

    await phone.getButton(serviceStrings[language]('nextAppointment')).click();

    await expect(phone.getButton(translateAppointment('cancel'))).toBeDisabled();
    await expect(phone.getButton(translateAppointment('reschedule'))).toBeDisabled();
    await expect(phone.getText(errors.CHANGE_DEADLINE_PASSED[language])).toBeVisible();
    await phone.auditScreen('appointment-late');
  });

  test('a slot lost during the wizard leads back to the date step with the rest kept', async ({
    phone,
    backend,
    customer,
  }) => {
    const { addSlot } = await createRegularCustomer(backend, customer);
    const [lostSlot, otherSlot] = [await addSlot(3, '10:00'), await addSlot(4, '15:00')];
    await phone.signIn(customer);
    await chooseUsualCentre(phone);
    await submitOdometer(phone);
    await getTimeChoice(phone, lostSlot).click();
    await phone.getField(t('notesLabel')).fill('Brakes squeal');

    await occupySeat(backend, lostSlot);
    await phone.getButton(t('confirm')).click();

    await expect(phone.getText(errors.SLOT_UNAVAILABLE[language])).toBeVisible();
    await expect(getDayChoice(phone, toIndiaDate(lostSlot.start))).toContainText(
      slotStrings[language]('day.FULL'),
    );
    await phone.auditScreen('service-slot-lost');
    await getDayChoice(phone, toIndiaDate(otherSlot.start)).click();
    await getTimeChoice(phone, otherSlot).click();
    await expect(phone.getField(t('notesLabel'))).toHaveValue('Brakes squeal');
    await expect(phone.getText(/^12,500/)).toBeVisible();
  });

  test('waiting for a full day ends in a push that opens booking on that day', async ({
    phone,
    backend,
    customer,
  }) => {
    const { addSlot } = await createRegularCustomer(backend, customer);
    await addSlot(2, '09:00');
    const slot = await addSlot(20, '10:00');
    const dayChoice = getDayChoice(phone, toIndiaDate(slot.start));
    const otherAppointment = await occupySeat(backend, slot);
    await phone.signIn(customer);
    const listPushes = await phone.waitForPushRegistration();
    await chooseUsualCentre(phone);
    await submitOdometer(phone);
    await dayChoice.click();
    await phone.getButton(slotStrings[language]('joinWaitingList')).click();
    await expect(phone.getButton(slotStrings[language]('leaveWaitingList'))).toBeVisible();

    await updateAppointment(backend, otherAppointment, { status: 'CANCELLED' });
    await phone.launch((await waitUntil(() => listPushes()[0])).data);
    await submitOdometer(phone);

    await expect(dayChoice).toBeChecked();
    await expect(dayChoice).toBeInViewport();
    await phone.auditScreen('service-waiting-list-entry');
    await getTimeChoice(phone, slot).click();
    await phone.getButton(t('confirm')).click();
    await expect(phone.getText(serviceStrings[language]('status.REQUESTED'))).toBeVisible();
  });
});
