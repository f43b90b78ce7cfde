import { ORDER_STAGES } from '@vos/domain/bookings/stages';
import { buildTimeline } from '@vos/domain/bookings/timeline';
import fc from 'fast-check';

function buildBooking(stages) {
  return {
    stage: stages.at(-1),
    stageHistory: stages.map((stage) => ({ stage, at: '2027-01-01T00:00:00.000Z' })),
  };
}

function listStates(stages, areDocumentsApproved = false) {
  return buildTimeline(buildBooking(stages), areDocumentsApproved).map(({ state }) => state);
}

test('only the stages in the history have a timestamp', () => {
  fc.assert(
    fc.property(fc.subarray([...ORDER_STAGES], { minLength: 1 }), (stages) => {
      const datedSteps = buildTimeline(buildBooking(stages), false).filter(({ at }) => at);
      expect(datedSteps.map(({ stage }) => stage)).toEqual(stages);
    }),
  );
});

test('a skipped stage is complete', () => {
  expect(listStates(['BOOKED', 'ALLOTTED']).slice(0, 4)).toEqual([
    'complete',
    'complete',
    'current',
    'upcoming',
  ]);
});

test('approved documents complete their step without starting the next', () => {
  expect(listStates(['BOOKED', 'DOCUMENTS'], true).slice(0, 3)).toEqual([
    'complete',
    'complete',
    'upcoming',
  ]);
});

test('every step of a delivered booking is complete', () => {
  expect(listStates(['BOOKED', 'DELIVERED'])).toEqual(Array(7).fill('complete'));
});

test('a cancelled booking ends at the cancellation', () => {
  expect(listStates(['BOOKED', 'CANCELLED'])).toEqual(['complete', 'cancelled']);
});

test('a booking imported as cancelled ends at an undated cancellation', () => {
  const booking = { ...buildBooking(['BOOKED']), stage: 'CANCELLED' };

  expect(buildTimeline(booking, false).at(-1)).toEqual({ stage: 'CANCELLED', state: 'cancelled' });
});
