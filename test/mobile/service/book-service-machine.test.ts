import { createActor, SimulatedClock, waitFor } from 'xstate';
import { ApiFailure } from '../../../mobile/src/api/failure';
import {
  bookServiceMachine,
  POSITION_WAIT_MS,
} from '../../../mobile/src/features/service/wizard/book-service-machine';

const SLOT_START = '2027-02-10T04:30:00.000Z';
const SELECT_CENTRE = { type: 'SELECT_CENTRE', centre: { id: 'centre' } };
const SELECT_SLOT = { type: 'SELECT_SLOT', slotStart: SLOT_START };
const SELECT_TOWN = { type: 'SELECT_TOWN', town: { lat: 26.14, lng: 91.73 } };
const [BACK, CONFIRM, EXIT] = ['BACK', 'CONFIRM', 'EXIT'].map((type) => ({ type }));
const submitOdometer = (odometerKm) => ({ type: 'SUBMIT_ODOMETER', odometerKm, storedKm: 12_000 });

const EVENTS_UP_TO_REVIEW = [
  SELECT_CENTRE,
  { type: 'EDIT', changes: { serviceType: 'REPAIR', odometerText: '12,500' } },
  submitOdometer(12_500),
  SELECT_SLOT,
  { type: 'EDIT', changes: { notes: 'Brakes squeal' } },
];

function startWizard(events, input = {}) {
  let keyCount = 0;
  const clock = new SimulatedClock();
  const actor = createActor(bookServiceMachine, {
    clock,
    input: {
      vehicle: { id: 'vehicle' },
      canChooseVehicle: false,
      locator: { findPosition: () => new Promise(() => undefined) },
      device: { generateUuid: () => `key-${(keyCount += 1)}` },
      bookAppointment: async () => ({ id: 'appointment' }),
      ...input,
    },
  }).start();

  function sendEvents(...nextEvents) {
    for (const event of nextEvents) actor.send(event);
    return actor.getSnapshot();
  }
  function submitBooking() {
    actor.send(CONFIRM);
    return waitFor(actor, (state) => !state.matches('submitting'));
  }
  return { actor, clock, sendEvents, submitBooking, state: sendEvents(...events) };
}

test.each([
  ['vehicle', { canChooseVehicle: true }],
  ['centre', {}],
  ['details', { centre: { id: 'centre' }, day: '2027-02-10' }],
])('the wizard starts at the %s step given %j', (expected, input) => {
  expect(startWizard([], input).state.matches(expected)).toBe(true);
});

test('confirming books what was chosen', async () => {
  const bookAppointment = jest.fn(async () => ({ id: 'appointment' }));

  const state = await startWizard(EVENTS_UP_TO_REVIEW, { bookAppointment }).submitBooking();

  expect(state).toMatchObject({ status: 'done', context: { appointmentId: 'appointment' } });
  expect(bookAppointment).toHaveBeenCalledWith({
    idempotencyKey: 'key-1',
    body: {
      vehicleId: 'vehicle',
      centreId: 'centre',
      serviceType: 'REPAIR',
      odometerKm: 12_500,
      slotStart: SLOT_START,
      notes: 'Brakes squeal',
    },
  });
});

test.each([
  ['SLOT_UNAVAILABLE', 'slot'],
  ['OUTSIDE_BOOKING_WINDOW', 'slot'],
  ['ODOMETER_BELOW_RECORD', 'details'],
  ['APPOINTMENT_EXISTS', 'review'],
  ['NO_RESPONSE', 'review'],
])('%s leads to the %s step with the rest kept', async (code, step) => {
  const bookAppointment = () => Promise.reject(new ApiFailure(code));

  const state = await startWizard(EVENTS_UP_TO_REVIEW, { bookAppointment }).submitBooking();

  expect(state.matches(step)).toBe(true);
  expect(state.context).toMatchObject({
    failure: { code },
    day: '2027-02-10',
    odometerText: '12,500',
    notes: 'Brakes squeal',
  });
});

test('a retry repeats the idempotency key, and choosing a slot again renews it', async () => {
  const bookAppointment = jest.fn(() => Promise.reject(new ApiFailure('NO_RESPONSE')));
  const { submitBooking, sendEvents } = startWizard(EVENTS_UP_TO_REVIEW, { bookAppointment });

  await submitBooking();
  await submitBooking();
  sendEvents(BACK, SELECT_SLOT);
  await submitBooking();

  expect(bookAppointment.mock.calls.map(([request]) => request.idempotencyKey)).toEqual([
    'key-1',
    'key-1',
    'key-2',
  ]);
});

test('the wizard cannot be left while the booking is being sent', () => {
  const { state } = startWizard([...EVENTS_UP_TO_REVIEW, CONFIRM, BACK, EXIT]);

  expect(state).toMatchObject({ value: 'submitting', context: { isConfirmingExit: false } });
});

test.each([
  [32_000, 'slot'],
  [32_001, { details: 'confirmingJump' }],
])('from 12,000 km, a reading of %i leads to %j', (odometerKm, expected) => {
  expect(startWizard([SELECT_CENTRE, submitOdometer(odometerKm)]).state.value).toEqual(expected);
});

test.each([
  ['a confirmed jump is not questioned again', [CONFIRM, BACK], 'slot'],
  ['a declined jump is questioned again', [BACK], { details: 'confirmingJump' }],
])('%s', (_name, answers, expected) => {
  const { state } = startWizard([
    SELECT_CENTRE,
    submitOdometer(125_000),
    ...answers,
    submitOdometer(125_000),
  ]);

  expect(state.value).toEqual(expected);
});

test('going back through every step asks before dropping typed text', () => {
  const { sendEvents } = startWizard(EVENTS_UP_TO_REVIEW);

  expect(['slot', 'details', 'centre'].map((step) => sendEvents(BACK).matches(step))).toEqual([
    true,
    true,
    true,
  ]);
  expect(sendEvents(BACK)).toMatchObject({ status: 'active', context: { isConfirmingExit: true } });
  expect(sendEvents(EXIT).value).toBe('exited');
});

test('with nothing typed, going back from the first step exits', () => {
  expect(startWizard([BACK]).state.value).toBe('exited');
});

test('another centre clears the slot', () => {
  const { state } = startWizard([
    ...EVENTS_UP_TO_REVIEW,
    BACK,
    BACK,
    BACK,
    { ...SELECT_CENTRE, centre: { id: 'other' } },
  ]);

  expect(state.context).toMatchObject({
    day: undefined,
    slotStart: undefined,
    odometerText: '12,500',
  });
});

test('another vehicle clears the odometer', () => {
  const selectVehicle = (id) => ({ type: 'SELECT_VEHICLE', vehicle: { id } });
  const { sendEvents } = startWizard([selectVehicle('vehicle'), ...EVENTS_UP_TO_REVIEW], {
    canChooseVehicle: true,
  });

  const state = sendEvents(BACK, BACK, BACK, BACK, selectVehicle('other'));

  expect(state.context).toMatchObject({ vehicle: { id: 'other' }, odometerText: '' });
});

test.each([
  ['centre', []],
  ['town', [{ type: 'CHANGE_TOWN' }]],
])('a town chosen in the %s step sorts the centres', (_step, events) => {
  const { state } = startWizard([...events, SELECT_TOWN]);

  expect(state.value).toEqual({ centre: 'located' });
  expect(state.context.origin).toMatchObject(SELECT_TOWN.town);
});

test('a town cannot be chosen while the booking is being sent', () => {
  const { state } = startWizard([...EVENTS_UP_TO_REVIEW, CONFIRM, SELECT_TOWN]);

  expect(state.value).toBe('submitting');
});

test('the centre list stops waiting for a slow position', () => {
  const { actor, clock } = startWizard([]);

  clock.increment(POSITION_WAIT_MS);

  expect(actor.getSnapshot().value).toEqual({ centre: { locating: 'background' } });
});

test.each([
  [
    { status: 'found', position: { lat: 18.55904, lng: 73.78681 } },
    { lat: 18.559, lng: 73.787 },
  ],
  [{ status: 'denied' }, null],
])('the location %j is asked for once and gives the origin %j', async (location, expected) => {
  const findPosition = jest.fn(async () => location);
  const { actor, sendEvents } = startWizard([], { locator: { findPosition } });
  await waitFor(actor, (state) => state.matches({ centre: 'located' }));

  const state = sendEvents(SELECT_CENTRE, BACK);

  expect(state.context.origin).toEqual(expected);
  expect(findPosition).toHaveBeenCalledTimes(1);
});
