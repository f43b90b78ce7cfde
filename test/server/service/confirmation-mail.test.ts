import {
  createBookedOwner,
  createSlot,
  getSlotStart,
  rescheduleTo,
  updateAppointment,
} from '../../support/builders/service';
import { retryFailedJobs, waitForJobs } from '../../support/jobs';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
beforeEach(() => backend.clock.freezeAt('2027-02-07T12:00+05:30'));

async function createOwnerWithEmail(language = 'en') {
  const { owner, appointment } = await createBookedOwner(backend);
  const email = `${owner.id}@customer.example`;
  await backend.admin.query('UPDATE users SET email = $2, language = $3 WHERE id = $1', [
    owner.id,
    email,
    language,
  ]);

  async function listMail() {
    await waitForJobs(backend);
    return backend.mail.messages.filter(({ to }) => to === email);
  }
  return { owner, appointment, listMail };
}

function confirmAppointment(appointment) {
  return updateAppointment(backend, appointment, { status: 'CONFIRMED' });
}

function readCalendarLines({ attachments }) {
  return attachments
    .find(({ contentType }) => contentType === 'text/calendar')
    .content.toString()
    .split(/\r?\n/);
}

test.each([
  ['en', 'Service confirmed: Wed, 10 Feb, 10:00 am'],
  ['hi', 'सर्विस पक्की हुई: बुधवार, 10 फ़रवरी, सुबह 10:00'],
])('a confirmation is mailed in %s', async (language, subject) => {
  const { appointment, listMail } = await createOwnerWithEmail(language);

  await confirmAppointment(appointment);

  expect(await listMail()).toMatchObject([
    { subject, text: expect.stringContaining('Tarang Service Baner, Baner Road, Pune') },
  ]);
});

test('the calendar file holds the visit', async () => {
  const { appointment, listMail } = await createOwnerWithEmail();

  await confirmAppointment(appointment);

  expect(readCalendarLines((await listMail())[0])).toEqual(
    expect.arrayContaining([
      'DTSTART:20270210T043000Z',
      'DTEND:20270210T053000Z',
      'LOCATION:Tarang Service Baner\\, Baner Road\\, Pune',
    ]),
  );
});

test('the calendar file after a reschedule updates the same event', async () => {
  const { owner, appointment, listMail } = await createOwnerWithEmail();
  await rescheduleTo(
    owner,
    appointment,
    await createSlot(backend, { start: getSlotStart(backend, 4) }),
  );

  await confirmAppointment(appointment);

  expect(readCalendarLines((await listMail())[0])).toEqual(
    expect.arrayContaining([`UID:${appointment.id}`, 'SEQUENCE:1', 'DTSTART:20270211T043000Z']),
  );
});

test('the mail is sent once the mail server is back', async () => {
  const { appointment, listMail } = await createOwnerWithEmail();
  backend.mail.isDown = true;
  await confirmAppointment(appointment);

  await retryFailedJobs(backend, () => (backend.mail.isDown = false));

  expect(await listMail()).toHaveLength(1);
});

test('a delayed mail is dropped if the appointment was cancelled meanwhile', async () => {
  const { owner, appointment, listMail } = await createOwnerWithEmail();
  backend.mail.isDown = true;
  await confirmAppointment(appointment);

  await retryFailedJobs(backend, async () => {
    await owner.post(`/appointments/${appointment.id}/cancel`);
    backend.mail.isDown = false;
  });

  expect(await listMail()).toEqual([]);
});

test('a confirmation that is rolled back mails nothing', async () => {
  const { appointment, listMail } = await createOwnerWithEmail();

  await backend.staff.query(
    `BEGIN; UPDATE appointments SET status = 'CONFIRMED' WHERE id = '${appointment.id}'; ROLLBACK`,
  );

  expect(await listMail()).toEqual([]);
});
