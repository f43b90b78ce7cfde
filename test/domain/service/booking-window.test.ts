import { findChangeRefusal } from '@vos/domain/service/appointment';
import { getBookingWindow, isInWindow, listBookableDays } from '@vos/domain/service/booking-window';
import { getDueStatus } from '@vos/domain/service/due-status';
import { DAY_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import fc from 'fast-check';

test.each([
  ['2027-01-31T18:29:59Z', '2027-02-01', '2027-03-02'],
  ['2027-01-31T18:30:00Z', '2027-02-02', '2027-03-03'],
])('at %s the window is %s to %s', (now, firstDay, lastDay) => {
  const days = listBookableDays(now);

  expect([days.at(0), days.at(-1), days.length]).toEqual([firstDay, lastDay, 30]);
});

test('an instant is in the window exactly when its day in India is bookable', () => {
  const nowMs = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2032, 0) });
  const offsetMs = fc.integer({ min: -DAY_MS, max: 32 * DAY_MS });

  fc.assert(
    fc.property(nowMs, offsetMs, (now, offset) => {
      expect(isInWindow(now + offset, getBookingWindow(now))).toBe(
        listBookableDays(now).includes(toIndiaDate(now + offset)),
      );
    }),
  );
});

test.each([
  ['REQUESTED', '08:00:00.000', undefined],
  ['CONFIRMED', '08:00:00.000', undefined],
  ['CONFIRMED', '08:00:00.001', 'CHANGE_DEADLINE_PASSED'],
  ['COMPLETED', '06:00:00.000', 'APPOINTMENT_CLOSED'],
  ['CANCELLED', '06:00:00.000', 'APPOINTMENT_CLOSED'],
  ['NO_SHOW', '06:00:00.000', 'APPOINTMENT_CLOSED'],
])('changing a %s appointment for 10:00 at %s is refused with %s', (status, time, expected) => {
  const appointment = { status, slotStart: '2027-02-10T10:00:00+05:30' };

  expect(findChangeRefusal(appointment, `2027-02-10T${time}+05:30`)).toBe(expected);
});

test.each([
  ['2027-02-09', 'OVERDUE'],
  ['2027-02-10', 'SOON'],
  ['2027-02-24', 'SOON'],
  ['2027-02-25', 'LATER'],
])('on 10 February a service due on %s is %s', (dueOn, expected) => {
  expect(getDueStatus(dueOn, '2027-02-10T00:00:00+05:30')).toBe(expected);
});
