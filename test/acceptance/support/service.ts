import { formatDate, formatInstant } from '@vos/domain/values/date-format';
import { serviceStrings } from '../../../mobile/src/features/service/strings';
import { wizardStrings } from '../../../mobile/src/features/service/wizard/strings';
import { createAppointment, createSlot, getSlotStart } from '../../support/builders/service';
import { createOwnedVehicle } from '../../support/builders/vehicles';

/** Gives `customer` a car with one past visit. `addSlot` adds a slot at that visit's centre. */
export async function createRegularCustomer(backend, customer, vehicleFields) {
  const vehicle = await createOwnedVehicle(backend, customer, vehicleFields);
  const { centre_id } = await createAppointment(backend, vehicle, {
    slot: await createSlot(backend, { start: getSlotStart(backend, -60) }),
    service_type: 'INSPECTION',
    status: 'COMPLETED',
    final_odometer_km: 1000,
    work_done: 'First check-up. No faults found.',
  });
  const addSlot = (dayOffset, time, capacity = 1) =>
    createSlot(backend, { centre_id, start: getSlotStart(backend, dayOffset, time), capacity });
  return { vehicle, addSlot };
}

export function getDayChoice({ page, language }, day) {
  return page.getByRole('radio', { name: `${formatDate(day, language, 'weekdayDate')},` });
}

export function getTimeChoice({ page, language }, slot) {
  return page.getByRole('radio', {
    name: formatInstant(slot.start, language, 'time'),
    exact: true,
  });
}

export function openWizard(phone) {
  return phone.getButton(serviceStrings[phone.language]('book')).first().click();
}

export async function chooseUsualCentre(phone) {
  await openWizard(phone);
  await phone.getButton(wizardStrings[phone.language]('lastUsed')).click();
}

export async function submitOdometer(phone, text = '12,500') {
  const t = wizardStrings[phone.language];
  await phone.getField(t('odometerLabel')).fill(text);
  await phone.getButton(t('next')).click();
}

export async function openAppointment(phone, customer, { id }) {
  await phone.launch({ screen: 'AppointmentDetail', id });
  await phone.completeSignIn(customer);
}
