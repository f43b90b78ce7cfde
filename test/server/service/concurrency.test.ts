import fc from 'fast-check';
import { createApiClient } from '../../support/api-client';
import {
  bookSlot,
  countBookedSeats,
  createAppointment,
  createCentre,
  createSlot,
  getSlotStart,
  joinWaitingList,
  rescheduleTo,
  signInOwner,
  updateAppointment,
} from '../../support/builders/service';
import { setUpBackend } from '../../support/set-up-backend';

const OWNER_COUNT = 6;
const SLOT_COUNT = 3;
// SQLSTATE: check violation and unique violation.
const STAFF_REFUSAL_CODES = ['23514', '23505'];

const backend = setUpBackend();

async function findLiveAppointment(owner) {
  return (await owner.get('/appointments')).body.items[0];
}

const BOOKINGS = {
  bookAsOwner: (owner, slot) => bookSlot(owner, slot),
  bookAsStaff: (owner, slot) => createAppointment(backend, owner.vehicle, { slot }),
  joinWaitingList: (owner, slot) => joinWaitingList(owner, slot),
};

const CHANGES = {
  moveAsOwner: (owner, slot, appointment) => rescheduleTo(owner, appointment, slot),
  moveAsStaff: (_owner, slot, appointment) =>
    updateAppointment(backend, appointment, { slot_start: slot.start }),
  cancelAsOwner: (owner, _slot, { id }) => owner.post(`/appointments/${id}/cancel`),
  cancelAsStaff: (_owner, _slot, appointment) =>
    updateAppointment(backend, appointment, { status: 'CANCELLED' }),
};

/** Rejects on any outcome but success or a refusal by a rule. */
async function runOperation(name, owner, slot) {
  const appointment = await findLiveAppointment(owner);
  const operation = BOOKINGS[name] ?? (appointment ? CHANGES[name] : BOOKINGS.bookAsOwner);
  const result = await operation(owner, slot, appointment).catch((error) => {
    if (!STAFF_REFUSAL_CODES.includes(error.code)) throw error;
  });
  if (result?.status >= 500) throw new Error(`${name} got ${result.body.code}`);
}

async function listSeatCounts(centre) {
  const { rows } = await backend.staff.query(
    `SELECT booked, count(appointments.id)::integer AS held
     FROM service_slots AS slot
     LEFT JOIN appointments ON (appointments.centre_id, slot_start) = (slot.centre_id, start) AND status <> 'CANCELLED'
     WHERE slot.centre_id = $1
     GROUP BY start, booked`,
    [centre.id],
  );
  return rows;
}

describe('through two servers', () => {
  let otherServer;
  beforeAll(async () => (otherServer = await backend.startAnotherServer()));
  afterAll(() => otherServer.stop());

  async function signInOwners(ownerCount) {
    const owners = [];
    for (let index = 0; index < ownerCount; index += 1) {
      const owner = await signInOwner(backend);
      owners.push(
        index % 2 ? owner : { ...owner, ...createApiClient(otherServer.url, owner.token) },
      );
    }
    return owners;
  }

  test('200 owners racing for 3 seats get 3 appointments and 197 refusals', async () => {
    const owners = await signInOwners(200);
    const slot = await createSlot(backend, { capacity: 3 });

    const responses = await Promise.all(owners.map((owner) => bookSlot(owner, slot)));

    expect(responses.map(({ status, body }) => body.code ?? status).toSorted()).toEqual([
      ...Array(3).fill(201),
      ...Array(197).fill('SLOT_UNAVAILABLE'),
    ]);
    expect(await listSeatCounts({ id: slot.centre_id })).toEqual([{ booked: 3, held: 3 }]);
  });

  test('two owners swap slots 20 times without a deadlock', async () => {
    const owners = await signInOwners(2);
    const slots = [
      await createSlot(backend, { capacity: 2 }),
      await createSlot(backend, { capacity: 2 }),
    ];
    const bookings = await Promise.all(owners.map((owner, index) => bookSlot(owner, slots[index])));

    for (let swapCount = 0; swapCount < 20; swapCount += 1) {
      slots.reverse();
      const responses = await Promise.all(
        owners.map((owner, index) => rescheduleTo(owner, bookings[index].body, slots[index])),
      );
      expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    }

    expect(await Promise.all(slots.map((slot) => countBookedSeats(backend, slot)))).toEqual([1, 1]);
  });

  test('after any mix of writes by owners and staff, booked equals the seats held', async () => {
    const anyOperation = fc.tuple(
      fc.constantFrom(...Object.keys({ ...BOOKINGS, ...CHANGES })),
      fc.nat(OWNER_COUNT - 1),
      fc.nat(SLOT_COUNT - 1),
    );
    const anySequences = fc.array(fc.array(anyOperation, { minLength: 6, maxLength: 12 }), {
      minLength: 6,
      maxLength: 8,
    });

    await fc.assert(
      fc.asyncProperty(anySequences, async (sequences) => {
        const owners = await signInOwners(OWNER_COUNT);
        const centre = await createCentre(backend);
        const slots = await Promise.all(
          Array.from({ length: SLOT_COUNT }, (_, index) =>
            createSlot(backend, {
              centre_id: centre.id,
              start: getSlotStart(backend, index + 2),
              capacity: index + 1,
            }),
          ),
        );

        await Promise.all(
          sequences.map(async (operations) => {
            for (const [name, ownerIndex, slotIndex] of operations)
              await runOperation(name, owners[ownerIndex], slots[slotIndex]);
          }),
        );

        const counts = await listSeatCounts(centre);
        expect(counts.map(({ booked }) => booked)).toEqual(counts.map(({ held }) => held));
      }),
      { numRuns: 10, endOnFailure: true },
    );
  });
});
