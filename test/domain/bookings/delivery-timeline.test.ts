import { buildDeliveryTimeline } from '@vos/domain/bookings/timeline';

test.each([
  ['BOOKED', undefined, ['upcoming', 'upcoming', 'upcoming', 'upcoming']],
  ['IN_TRANSIT', 'STOCKYARD', ['complete', 'current', 'upcoming', 'upcoming']],
  ['READY', 'STOCKYARD', ['complete', 'complete', 'current', 'upcoming']],
  ['DELIVERED', undefined, ['complete', 'complete', 'complete', 'complete']],
  ['CANCELLED', 'STOCKYARD', ['complete', 'cancelled', 'upcoming', 'upcoming']],
])('at stage %s with the latest update at %s, the legs are %j', (stage, leg, expectedStates) => {
  const updates = leg ? [{ leg, at: '2027-01-01T00:00:00.000Z' }] : [];

  const timeline = buildDeliveryTimeline({
    stage,
    deliveryLegs: updates,
    deliveryUpdates: updates,
  });

  expect(timeline.map(({ state }) => state)).toEqual(expectedStates);
});
