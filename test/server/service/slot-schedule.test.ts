import { DAY_MS } from '@vos/domain/values/duration';
import { insertRow } from '../../../dev/database/insert-row';
import {
  bookSlot,
  createCentre,
  createSlot,
  occupySeat,
  signInOwner,
} from '../../support/builders/service';
import { waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';

const MONDAY = '2027-02-01';

const backend = setUpBackend();
beforeEach(() => backend.clock.freezeAt('2027-01-31T12:00+05:30'));

/** Open on Mondays from 09:00 to 11:30, which fits two slots of an hour. */
async function createScheduledCentre() {
  const centre = await createCentre(backend);
  await insertRow(backend.staff, 'service_centre_hours', {
    centre_id: centre.id,
    weekday: 1,
    opens_at: '09:00',
    closes_at: '11:30',
  });
  await waitForJobs(backend);
  return { ...centre, firstSlot: { centre_id: centre.id, start: `${MONDAY}T09:00:00+05:30` } };
}

async function changeSchedule(centre, statement) {
  await backend.staff.query(statement, [centre.id]);
  await waitForJobs(backend);
}

const ADD_HOLIDAY = `INSERT INTO service_centre_holidays VALUES ($1, '${MONDAY}')`;

/** Each slot as `<India time> <booked>/<capacity>`, for days that start with `dayPrefix`. */
async function listSlots(centre, dayPrefix = MONDAY) {
  const { rows } = await backend.staff.query(
    `SELECT to_char(start AT TIME ZONE 'Asia/Kolkata', 'MM-DD HH24:MI ') || booked || '/' || capacity AS slot
     FROM service_slots
     WHERE centre_id = $1 AND starts_with(to_india_date(start)::text, $2)
     ORDER BY start`,
    [centre.id, dayPrefix],
  );
  return rows.map(({ slot }) => slot);
}

test('weekly hours become whole slots in India time, through the window', async () => {
  const centre = await createScheduledCentre();

  expect(await listSlots(centre, '2027')).toEqual(
    ['02-01', '02-08', '02-15', '02-22', '03-01'].flatMap((day) => [
      `${day} 09:00 0/2`,
      `${day} 10:00 0/2`,
    ]),
  );
});

test('a day is filled before it enters the window, however many jobs run', async () => {
  const centre = await createScheduledCentre();
  backend.clock.advanceBy(5 * DAY_MS);

  await Promise.all([backend.runTask('fill_service_slots'), backend.runTask('fill_service_slots')]);

  expect(await listSlots(centre, '2027-03-08')).toEqual(['03-08 09:00 0/2', '03-08 10:00 0/2']);
});

test('a new capacity applies only to empty slots', async () => {
  const centre = await createScheduledCentre();
  await occupySeat(backend, centre.firstSlot);

  await changeSchedule(centre, 'UPDATE service_centres SET slot_capacity = 5 WHERE id = $1');

  expect(await listSlots(centre)).toEqual(['02-01 09:00 1/2', '02-01 10:00 0/5']);
});

test('a holiday removes empty slots and keeps a booked one', async () => {
  const centre = await createScheduledCentre();
  await occupySeat(backend, centre.firstSlot);

  await changeSchedule(centre, ADD_HOLIDAY);

  expect(await listSlots(centre)).toEqual(['02-01 09:00 1/2']);
});

test('a booked slot takes no more bookings while its day is a holiday', async () => {
  const centre = await createScheduledCentre();
  const owner = await signInOwner(backend);
  await occupySeat(backend, centre.firstSlot);

  await changeSchedule(centre, ADD_HOLIDAY);
  expect((await bookSlot(owner, centre.firstSlot)).body.code).toBe('SLOT_UNAVAILABLE');

  await changeSchedule(centre, 'DELETE FROM service_centre_holidays WHERE centre_id = $1');
  expect((await bookSlot(owner, centre.firstSlot)).status).toBe(201);
});

test('slots that staff added or resized stay as they are', async () => {
  const centre = await createScheduledCentre();
  await createSlot(backend, { centre_id: centre.id, start: `${MONDAY}T19:00+05:30` });
  await backend.staff.query(
    'UPDATE service_slots SET capacity = 0 WHERE centre_id = $1 AND start = $2',
    [centre.id, centre.firstSlot.start],
  );

  await changeSchedule(centre, 'UPDATE service_centres SET slot_capacity = 5 WHERE id = $1');

  expect(await listSlots(centre)).toEqual([
    '02-01 09:00 0/0',
    '02-01 10:00 0/5',
    '02-01 19:00 0/1',
  ]);
});

test('an inactive centre loses its empty slots', async () => {
  const centre = await createScheduledCentre();

  await changeSchedule(centre, 'UPDATE service_centres SET is_active = false WHERE id = $1');

  expect(await listSlots(centre, '2027')).toEqual([]);
});

test('slots are deleted 90 days after their start', async () => {
  const centre = await createScheduledCentre();
  backend.clock.freezeAt(Date.parse(`${MONDAY}T10:00+05:30`) + 90 * DAY_MS);

  await backend.runTask('delete_past_slots');

  expect(await listSlots(centre)).toEqual(['02-01 10:00 0/2']);
});
