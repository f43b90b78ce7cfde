import { formatPaise } from '@vos/domain/values/money';
import { cleanCell, parseCell } from '@vos/server/commands/import/cell';
import { dateCell } from '@vos/server/commands/import/date-cell';
import { hoursCell } from '@vos/server/commands/import/hours-cell';
import {
  createKilometresCell,
  latitudeCell,
  rupeesCell,
} from '@vos/server/commands/import/number-cells';
import {
  createEnumCell,
  mobileCell,
  phoneCell,
  createReferenceCell,
  createTextCell,
  vinCell,
} from '@vos/server/commands/import/text-cells';
import { format } from 'date-fns';
import fc from 'fast-check';

const CELL_TYPES = {
  date: dateCell,
  hours: hoursCell,
  km: createKilometresCell(),
  latitude: latitudeCell,
  mobile: mobileCell,
  phone: phoneCell,
  reference: createReferenceCell(20),
  rupees: rupeesCell,
  stage: createEnumCell('booking_stage', ['IN_TRANSIT']),
  text: createTextCell(20),
  vin: vinCell,
};

const readCell = (typeName, text) => parseCell(cleanCell(text), { type: CELL_TYPES[typeName] });

test.each([
  ['date', '17/01/2024', '2024-01-17'],
  ['date', '01/02/2024', '2024-02-01'],
  ['date', '17-Jan-24', '2024-01-17'],
  ['date', '3rd Sept 1999', '1999-09-03'],
  ['date', '१७/०१/२०२४', '2024-01-17'],
  ['date', '17-01-2024 11:30 PM', '2024-01-17'],
  ['rupees', '₹1,25,000', 12_500_000],
  ['rupees', 'Rs. 1,25,000/-', 12_500_000],
  ['rupees', ' ₹\u00A0125,000.5 ', 12_500_050],
  ['km', '1,20,000 km', 120_000],
  ['km', '12000.00', 12_000],
  ['mobile', '919800000001', '+919800000001'],
  ['mobile', '="09800000001"', '+919800000001'],
  ['mobile', '9800000001.0', '+919800000001'],
  ['phone', '(020) 0000-0101', '+912000000101'],
  ['phone', '2000000101', '+912000000101'],
  ['phone', '1800 000 0000', '18000000000'],
  ['reference', 'bk–240117', 'BK-240117'],
  ['stage', 'In transit.', 'IN_TRANSIT'],
  ['latitude', '18,559', 18.559],
  ['vin', 'mat7rg 00000900001', 'MAT7RG00000900001'],
  ['hours', '9 AM to 12:30 PM', '{09:00,12:30}'],
  ['hours', '9.30–13.00; 14-18', '{09:30,13:00,14:00,18:00}'],
  ['hours', 'CLOSED', '{}'],
  ['text', ' Asha\r\n\u0000Kulkarni ', 'Asha Kulkarni'],
])('the %s %j is read as %j', (typeName, text, value) => {
  expect(readCell(typeName, text)).toEqual({ value });
});

test.each([
  ['mobile', '9.198E+11', 'scientific notation'],
  ['mobile', '9800000001 / 9800000002', 'not one Indian mobile'],
  ['mobile', '9800000001, 9800000002', 'not one Indian mobile'],
  ['mobile', 'N/A', 'required'],
  ['date', '01/17/2024', 'the day comes before the month'],
  ['date', '29/02/2023', 'not a day of the calendar'],
  ['date', '17-Foo-24', 'not a day of the calendar'],
  ['date', '45308', 'not a date'],
  ['date', '2024-01-17T20:00:00Z', 'not a date'],
  ['date', '########', 'spreadsheet error'],
  ['rupees', '?1,25,000', 'CSV UTF-8'],
  ['rupees', '1.250', 'not an amount'],
  ['rupees', '125000,50', 'not an amount'],
  ['rupees', '-500', 'not an amount'],
  ['km', '12.000', 'not a whole number'],
  ['km', '10,00,000', 'from 0 to 999999'],
  ['reference', 'एमएच 12 AB 4521', 'may hold only A to Z'],
  ['stage', 'Shipped', 'not one of IN_TRANSIT'],
  ['latitude', '73.7868', 'not in India'],
  ['hours', '9-6', 'neither Closed nor hours'],
  ['hours', '2-6 pm', 'neither Closed nor hours'],
  ['hours', '09:00-14:00, 13:00-18:00', 'neither Closed nor hours'],
  ['text', '???? ????', 'CSV UTF-8'],
  ['text', 'a'.repeat(21), 'over 20 characters'],
])('the %s %j is refused as "%s"', (typeName, text, reason) => {
  expect(readCell(typeName, text).error).toContain(reason);
});

test('any day is read back from each format that a spreadsheet writes', () => {
  const days = fc.date({
    min: new Date(1950, 0, 1),
    max: new Date(2049, 11, 31),
    noInvalidDate: true,
  });
  const patterns = fc.constantFrom(
    'dd/MM/yyyy',
    'd-M-yy',
    'dd-MMM-yy',
    'd MMMM yyyy',
    'yyyy-MM-dd',
  );

  fc.assert(
    fc.property(days, patterns, (day, pattern) => {
      expect(readCell('date', format(day, pattern))).toEqual({ value: format(day, 'yyyy-MM-dd') });
    }),
  );
});

test('any amount is read back as the app shows it', () => {
  fc.assert(
    fc.property(fc.nat(), (paise) => {
      expect(readCell('rupees', formatPaise(paise))).toEqual({ value: paise });
    }),
  );
});
