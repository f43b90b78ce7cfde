import { addMonthsToDate } from '@vos/domain/values/india-time';
import {
  bookSlot,
  createAppointment,
  createSlot,
  getDay,
  getSlotStart,
  signInOwner,
  updateAppointment,
} from '../../support/builders/service';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

async function getServiceDue(owner) {
  return (await owner.get(`/vehicles/${owner.vehicle.id}`)).body.serviceDue;
}

function recordVisit(owner, serviceType, dayOffset, odometerKm) {
  return createAppointment(backend, owner.vehicle, {
    service_type: serviceType,
    slot_start: getSlotStart(backend, dayOffset),
    status: 'COMPLETED',
    final_odometer_km: odometerKm,
  });
}

test.each([
  ['a new car', 0, 0],
  ['a car driven hard in its first weeks', -29, 3000],
  ['a car that is driven little', -200, 2000],
])('%s is due by months', async (_name, dayOffset, odometerKm) => {
  const deliveredOn = getDay(backend, dayOffset);

  const owner = await signInOwner(backend, { delivered_on: deliveredOn, odometer_km: odometerKm });

  expect(await getServiceDue(owner)).toEqual({
    dueOn: addMonthsToDate(deliveredOn, 12),
    dueKm: 10_000,
    isEstimate: false,
  });
});

test('at 80 km a day, the last 2,000 km take 25 days, on Home too', async () => {
  const owner = await signInOwner(backend, {
    delivered_on: getDay(backend, -100),
    odometer_km: 8000,
  });

  const expected = { dueOn: getDay(backend, 25), dueKm: 10_000, isEstimate: true };
  expect(await getServiceDue(owner)).toEqual(expected);
  expect((await owner.get('/home')).body.vehicles[0].serviceDue).toEqual(expected);
});

test('an old car with no record is due at the next point of its schedule', async () => {
  const deliveredOn = `${getDay(backend, -1650).slice(0, 7)}-01`;

  const owner = await signInOwner(backend, { delivered_on: deliveredOn, odometer_km: 41_200 });

  expect(await getServiceDue(owner)).toMatchObject({
    dueOn: addMonthsToDate(deliveredOn, 60),
    dueKm: 50_000,
  });
});

test('the latest periodic service starts the next interval', async () => {
  const owner = await signInOwner(backend, { odometer_km: 3000 });

  await recordVisit(owner, 'PERIODIC', -10, 2900);
  await recordVisit(owner, 'PERIODIC', -150, 700);

  expect(await getServiceDue(owner)).toMatchObject({
    dueOn: addMonthsToDate(getDay(backend, -10), 12),
    dueKm: 12_900,
  });
});

test('a reading taken at a repair can make the service overdue', async () => {
  const owner = await signInOwner(backend, { odometer_km: 0 });

  await recordVisit(owner, 'REPAIR', 0, 12_500);

  expect(await getServiceDue(owner)).toEqual({
    dueOn: getDay(backend, -40),
    dueKm: 10_000,
    isEstimate: true,
  });
});

test("the model's own intervals apply", async () => {
  const deliveredOn = getDay(backend, -10);
  const owner = await signInOwner(backend, {
    model: 'Dhara',
    delivered_on: deliveredOn,
    odometer_km: 0,
  });

  await backend.staff.query(
    `UPDATE models SET service_interval_months = 6, service_interval_km = 5000 WHERE name = 'Dhara'`,
  );

  expect(await getServiceDue(owner)).toMatchObject({
    dueOn: addMonthsToDate(deliveredOn, 6),
    dueKm: 5000,
  });
});

test('the first service follows a corrected delivery date', async () => {
  const owner = await signInOwner(backend, { odometer_km: 0 });
  const deliveredOn = getDay(backend, -20);

  await backend.staff.query('UPDATE vehicles SET delivered_on = $2 WHERE id = $1', [
    owner.vehicle.id,
    deliveredOn,
  ]);

  expect((await getServiceDue(owner)).dueOn).toBe(addMonthsToDate(deliveredOn, 12));
});

describe('a reading typed while booking', () => {
  let owner;
  beforeEach(async () => {
    owner = await signInOwner(backend, { delivered_on: getDay(backend, -100), odometer_km: 0 });
  });

  async function bookWithReading(odometerKm) {
    return (await bookSlot(owner, await createSlot(backend), { serviceType: 'REPAIR', odometerKm }))
      .body;
  }

  test('gives the daily average', async () => {
    await bookWithReading(8000);

    expect((await getServiceDue(owner)).dueOn).toBe(getDay(backend, 25));
  });

  test('is replaced by that of the next booking', async () => {
    const mistyped = await bookWithReading(80_000);
    await owner.post(`/appointments/${mistyped.id}/cancel`);

    await bookWithReading(8000);

    expect((await getServiceDue(owner)).dueOn).toBe(getDay(backend, 25));
  });

  test('is replaced by the one that staff take', async () => {
    const mistyped = await bookWithReading(80_000);

    await updateAppointment(backend, mistyped, { status: 'COMPLETED', final_odometer_km: 8000 });

    expect((await getServiceDue(owner)).dueOn).toBe(getDay(backend, 25));
  });
});
