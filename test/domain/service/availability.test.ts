import { getAvailability, groupSlotsByDay } from '@vos/domain/service/availability';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import fc from 'fast-check';

const NOW_MS = Date.parse('2027-01-31T12:00:00+05:30');

function toColumns(slots) {
  const getColumn = (index) => slots.map((slot) => slot[index]);
  return {
    startMinutes: getColumn(0).map((startMs) => startMs / MINUTE_MS),
    capacities: getColumn(1),
    bookedCounts: getColumn(2),
  };
}

const anySlots = fc.array(
  fc
    .tuple(fc.nat(32 * 24), fc.nat(3), fc.nat(3))
    .map(([hourOffset, capacity, booked]) => [
      NOW_MS + hourOffset * HOUR_MS,
      capacity,
      Math.min(booked, capacity),
    ]),
  { size: 'medium' },
);

test('each day offers exactly its slots with booked < capacity', () => {
  fc.assert(
    fc.property(anySlots, (slots) => {
      for (const { day, slotStarts } of groupSlotsByDay(
        getAvailability(toColumns(slots), NOW_MS),
        NOW_MS,
      )) {
        const expected = slots.filter(
          ([start, capacity, booked]) => toIndiaDate(start) === day && booked < capacity,
        );
        expect(slotStarts.map(Date.parse)).toEqual(expected.map(([start]) => start));
      }
    }),
    { numRuns: 50 },
  );
});

test.each([
  ['OPEN', [2, 2], [2, 1]],
  ['FULL', [2, 2], [1, 1]],
  ['CLOSED', [0, 0], [0, 0]],
])('a day is %s when its [capacity, booked] are %j and %j', (expected, firstSeats, lastSeats) => {
  const slots = [
    [Date.parse('2027-02-01T00:00+05:30'), ...firstSeats],
    [Date.parse('2027-02-01T23:59+05:30'), ...lastSeats],
  ];

  const [firstDay, secondDay] = groupSlotsByDay(getAvailability(toColumns(slots), NOW_MS), NOW_MS);

  expect([firstDay.status, secondDay.status]).toEqual([expected, 'CLOSED']);
});

test('slots fetched before midnight are not offered on their own day', () => {
  const availability = getAvailability(
    toColumns([[Date.parse('2027-02-01T10:00+05:30'), 1, 0]]),
    NOW_MS,
  );

  const days = groupSlotsByDay(availability, '2027-02-01T00:00+05:30');

  expect(days.flatMap(({ slotStarts }) => slotStarts)).toEqual([]);
});

test('a start keeps its seconds and milliseconds', () => {
  fc.assert(
    fc.property(fc.integer({ min: DAY_MS, max: 20 * DAY_MS }), (offsetMs) => {
      const { openSlots } = getAvailability(toColumns([[NOW_MS + offsetMs, 1, 0]]), NOW_MS);

      expect(Date.parse(openSlots[0].start)).toBe(NOW_MS + offsetMs);
    }),
  );
});
