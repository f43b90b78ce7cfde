import { errors } from '@vos/domain/errors';
import { formatInstant } from '@vos/domain/values/date-format';
import { HOUR_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import {
  countBookedSeats,
  createAppointment,
  createSlot,
  getSlotStart,
  joinWaitingList,
  occupySeat,
  updateAppointment,
} from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { waitUntil } from '../support/wait-until';
import { expect, test } from './support/fixtures';
import {
  chooseUsualCentre,
  createRegularCustomer,
  getDayChoice,
  getTimeChoice,
  openAppointment,
  submitOdometer,
} from './support/service';

test('acceptance check 8: Cancel is disabled an hour before the appointment', async ({
  phone,
  backend,
  customer,
}) => {
  const slot = await createSlot(backend, { start: new Date(Date.now() + HOUR_MS) });
  await createAppointment(backend, await createOwnedVehicle(backend, customer), { slot });
  await phone.signIn(customer);

  await phone.getButton('Next service appointment').click();

  await expect(phone.getButton('Cancel appointment')).toBeDisabled();
  await expect(phone.getButton('Reschedule')).toBeDisabled();
  await expect(phone.getText(errors.CHANGE_DEADLINE_PASSED.en)).toBeVisible();
  await phone.auditScreen('appointment-late');
});

test('an appointment offers a call, directions and the calendar', async ({
  phone,
  backend,
  customer,
}) => {
  const appointment = await createAppointment(backend, await createOwnedVehicle(backend, customer));
  await openAppointment(phone, customer, appointment);

  await phone.getButton('Call the centre').click();
  await expect(phone.getSystemToast()).toHaveText('Dialling +912000000201');
  await phone.getButton('Directions').click();
  await expect(phone.getSystemToast()).toContainText('destination=18.559%2C73.7868');
  await phone.getButton('Add to calendar').click();
  await expect(phone.getSystemToast()).toContainText(formatInstant(appointment.slot_start, 'en'));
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
  await phone.getButton('Tell me if a slot opens').click();
  await expect(phone.getButton('Stop waiting')).toBeVisible();

  await updateAppointment(backend, otherAppointment, { status: 'CANCELLED' });
  await phone.launch((await waitUntil(() => listPushes()[0])).data);
  await submitOdometer(phone);

  await expect(dayChoice).toBeChecked();
  await expect(dayChoice).toBeInViewport();
  await phone.auditScreen('service-waiting-list-entry');
  await getTimeChoice(phone, slot).click();
  await phone.getButton('Confirm').click();
  await expect(phone.getText('Requested')).toBeVisible();
});

test('with an appointment booked, that push opens rescheduling on the day', async ({
  phone,
  backend,
  customer,
}) => {
  const { vehicle, addSlot } = await createRegularCustomer(backend, customer);
  const [, freedSlot, bookedSlot] = [
    await addSlot(2, '09:00'),
    await addSlot(5, '10:00'),
    await addSlot(9, '11:00'),
  ];
  await createAppointment(backend, vehicle, { slot: bookedSlot });
  const otherAppointment = await occupySeat(backend, freedSlot);
  await joinWaitingList({ ...customer, vehicle }, freedSlot);
  await phone.signIn(customer);
  const listPushes = await phone.waitForPushRegistration();

  await updateAppointment(backend, otherAppointment, { status: 'CANCELLED' });
  await phone.tapPush(await waitUntil(() => listPushes()[0]));
  await getTimeChoice(phone, freedSlot).click();
  await phone.getButton('Move to').click();

  await expect(phone.getButton('Directions')).toBeVisible();
  await expect(phone.getText('10:00 am')).toBeVisible();
  expect(await countBookedSeats(backend, bookedSlot)).toBe(0);
});

test('a service that is due soon shows on Home, and its reminder opens the car', async ({
  phone,
  backend,
  customer,
}) => {
  await createOwnedVehicle(backend, customer, { odometer_km: 9700 });
  await phone.signIn(customer);
  const listPushes = await phone.waitForPushRegistration();
  await expect(phone.getText('Service is due soon')).toBeVisible();

  backend.clock.freezeAt(getSlotStart(backend, 0, '12:00'));
  await backend.runTask('send_reminders');
  await phone.tapPush(
    await waitUntil(() => listPushes().find(({ title }) => title.includes('book a service'))),
  );

  await expect(phone.getText('Service history')).toBeVisible();
  await expect(phone.getText(/At 10,000\skm, around /)).toBeVisible();
});
