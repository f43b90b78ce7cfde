import { createApiClient } from '../../support/api-client';
import {
  bookSlot,
  createAppointment,
  createSlot,
  rescheduleTo,
  signInOwner,
} from '../../support/builders/service';
import { setUpBackend } from '../../support/set-up-backend';

// jest runs the server in America/Los_Angeles.
const DATABASE_TIME_ZONE = 'Pacific/Auckland';

const backend = setUpBackend();

describe('with the database and the server in different time zones', () => {
  let server;
  beforeAll(async () => {
    const url = new URL(backend.settings.DATABASE_URL);
    url.searchParams.set('options', `-c timezone=${DATABASE_TIME_ZONE}`);
    server = await backend.startAnotherServer({ DATABASE_URL: url.href });
  });
  afterAll(() => server.stop());

  async function signInOwnerAt(now) {
    backend.clock.freezeAt(now);
    const owner = await signInOwner(backend);
    return { ...owner, ...createApiClient(server.url, owner.token) };
  }

  test("the server's connections use the other zone", async () => {
    const { rows } = await server.context.db.$client.query('SHOW timezone');

    expect(rows).toEqual([{ TimeZone: DATABASE_TIME_ZONE }]);
  });

  describe.each([
    ['2027-01-31T18:29:59Z', '2027-01-31T23:59:59.999', false],
    ['2027-01-31T18:29:59Z', '2027-02-01T00:00', true],
    ['2027-01-31T18:29:59Z', '2027-03-02T23:59', true],
    ['2027-01-31T18:29:59Z', '2027-03-03T00:00', false],
    ['2027-01-31T18:30:00Z', '2027-02-01T23:59', false],
    ['2027-01-31T18:30:00Z', '2027-03-03T23:59', true],
  ])('at %s, a slot at %s India time is in the window: %s', (now, localStart, isInWindow) => {
    const expectedCode = isInWindow ? undefined : 'OUTSIDE_BOOKING_WINDOW';
    const start = `${localStart}+05:30`;

    test('when listing and booking', async () => {
      const owner = await signInOwnerAt(now);
      const slot = await createSlot(backend, { start });

      const { body } = await owner.get(`/service-centres/${slot.centre_id}/slots`);

      expect(body.openSlots).toHaveLength(isInWindow ? 1 : 0);
      expect((await bookSlot(owner, slot)).body.code).toBe(expectedCode);
    });

    test('when rescheduling', async () => {
      const owner = await signInOwnerAt(now);
      const appointment = await createAppointment(backend, owner.vehicle);

      const { body } = await rescheduleTo(owner, appointment, await createSlot(backend, { start }));

      expect(body.code).toBe(expectedCode);
    });
  });

  test.each([
    ['cancel', '08:00:00.000', undefined],
    ['cancel', '08:00:00.001', 'CHANGE_DEADLINE_PASSED'],
    ['reschedule', '08:00:00.000', undefined],
    ['reschedule', '08:00:00.001', 'CHANGE_DEADLINE_PASSED'],
  ])('to %s a 10:00 appointment at %s is refused with %s', async (action, time, expected) => {
    const owner = await signInOwnerAt(`2027-02-10T${time}+05:30`);
    const slot = await createSlot(backend, { start: '2027-02-10T10:00+05:30' });
    const { id } = await createAppointment(backend, owner.vehicle, { slot });
    const target = await createSlot(backend, { centre_id: slot.centre_id });

    const { body } = await owner.post(`/appointments/${id}/${action}`, { slotStart: target.start });

    expect(body.code).toBe(expected);
  });
});
