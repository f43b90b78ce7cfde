import { normalizeTypedText } from '@vos/domain/values/typed-text';
import { parseKilometres, parseWholeNumber } from '@vos/domain/values/whole-number';
import { MAX_ODOMETER_KM } from '@vos/domain/vehicles/odometer';
import type { CellType } from './cell';

const MAX_RUPEES = 1_000_000_000;
const CURRENCY_MARKS = /^(₹|Rs\.?|INR) ?| ?(\/-|₹|INR)$/gi;

export const createIntegerCell = (
  min: number,
  max: number,
  parse = parseWholeNumber,
): CellType => ({
  sqlType: 'integer',
  parseText(text) {
    // Three zeros are not dropped: `12.000` could mean twelve thousand.
    const result = parse(text.replace(/\.00?$/, ''));
    return 'value' in result && result.value >= min && result.value <= max
      ? result
      : { error: `is not a whole number from ${min} to ${max}` };
  },
});

export const createKilometresCell = (min = 0, max = MAX_ODOMETER_KM) =>
  createIntegerCell(min, max, parseKilometres);

/** Reads rupees and yields paise. */
export const rupeesCell: CellType = {
  sqlType: 'bigint',
  parseText(text) {
    const amount = normalizeTypedText(text).replace(CURRENCY_MARKS, '');
    const [, whole = '', fraction = ''] = /^([^.]+)(?:\.(\d\d?))?$/.exec(amount) ?? [];
    const rupees = parseWholeNumber(whole);
    return 'value' in rupees && rupees.value <= MAX_RUPEES
      ? { value: rupees.value * 100 + Number(fraction.padEnd(2, '0')) }
      : { error: 'is not an amount in rupees, such as ₹1,25,000 or 125000.50' };
  },
};

/** India's latitudes and longitudes do not overlap, so swapped columns are refused. */
const createDegreesCell = (min: number, max: number): CellType => ({
  sqlType: 'double precision',
  parseText(text) {
    const [, degrees = ''] =
      /^\+?(\d+(?:[.,]\d+)?) ?°? ?[NE]?$/.exec(normalizeTypedText(text)) ?? [];
    const value = Number(degrees.replace(',', '.'));
    return value >= min && value <= max
      ? { value }
      : { error: `is not in India: expected decimal degrees from ${min} to ${max}` };
  },
});

export const latitudeCell = createDegreesCell(6, 38);
export const longitudeCell = createDegreesCell(68, 98);
