import { formatInstant } from '@vos/domain/values/date-format';
import {
  countBookedSeats,
  createAppointment,
  getSlotStart,
  joinWaitingList,
  occupySeat,
  updateAppointment,
} from '../support/builders/service';
import { createOwnedVehicle } from '../support/builders/vehicles';
import { waitUntil } from '../support/wait-until';
import { expect, test } from './support/fixtures';
import { createRegularCustomer, getTimeChoice, openAppointment } from './support/service';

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
