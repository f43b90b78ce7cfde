import { getEta } from '@vos/domain/roadside/eta';
import fc from 'fast-check';

const toInstant = (time) => new Date(`2027-03-01T${time}+05:30`);
const request = { status: 'EN_ROUTE', etaMin: 20, etaSetAt: toInstant('10:00:00').toISOString() };

test.each([
  ['09:59:58', 'upcoming', 20],
  ['10:00:00', 'upcoming', 20],
  ['10:15:00', 'upcoming', 5],
  ['10:19:59', 'upcoming', 1],
  ['10:20:00', 'due', 0],
  ['10:20:59', 'due', 0],
  ['10:21:00', 'late', 0],
])('at %s, an ETA of 20 minutes set at 10:00 is %s with %i left', (time, state, minutesLeft) => {
  expect(getEta(request, toInstant(time))).toEqual({
    state,
    minutesLeft,
    arrivesAt: toInstant('10:20:00'),
  });
});

test.each([{ status: 'RESOLVED' }, { status: 'CANCELLED' }, { etaMin: null, etaSetAt: null }])(
  'a request with %j has no ETA',
  (fields) => {
    expect(getEta({ ...request, ...fields }, toInstant('10:05:00'))).toBeUndefined();
  },
);

test('the countdown never rises', () => {
  const instant = fc.date({
    min: toInstant('09:50:00'),
    max: toInstant('10:30:00'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instant, instant, (first, second) => {
      const [earlier, later] = first < second ? [first, second] : [second, first];
      return getEta(request, later).minutesLeft <= getEta(request, earlier).minutesLeft;
    }),
  );
});
