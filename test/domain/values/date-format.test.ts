import { formatInstant } from '@vos/domain/values/date-format';
import { toIndiaTime } from '@vos/domain/values/india-time';
import { format } from 'date-fns/format';
import fc from 'fast-check';

const instants = fc.date({
  min: new Date('2000-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});

afterEach(() => jest.restoreAllMocks());

test('an instant is formatted as date-fns formats it in the zone of India', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const expected = format(toIndiaTime(instant), 'd MMM yyyy, h:mm aaa');

      expect(formatInstant(instant, 'en')).toBe(expected);
    }),
  );
});

test('formatting constructs no Intl.DateTimeFormat, which is slow under Hermes', () => {
  const constructFormat = jest.spyOn(Intl, 'DateTimeFormat');

  formatInstant('2027-01-08T10:00:00Z', 'hi');

  expect(constructFormat).not.toHaveBeenCalled();
});
