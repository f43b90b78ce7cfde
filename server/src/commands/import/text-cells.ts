import { parseIndianMobile } from '@vos/domain/values/phone';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import type { CellType } from './cell';

const REFERENCE = /^#?[A-Z\d][A-Z\d ./_#-]*$/;
const TOLL_FREE_NUMBER = /^18[06]0\d{6,9}$/;
const TEN_DIGIT_NUMBER = /^(?:\+91|0091|91|0)?([1-9]\d{9})$/;
const ZERO_FRACTION = /(?<=\d{10})\.0+$/;

export const createTextCell = (maxLength: number): CellType => ({
  sqlType: 'text',
  parseText: (text) =>
    text.length <= maxLength ? { value: text } : { error: `is over ${maxLength} characters long` },
});

/** A booking number, registration number or code. */
export const createReferenceCell = (maxLength: number): CellType => ({
  sqlType: 'text',
  parseText(text) {
    const reference = normalizeTypedText(text)
      .toUpperCase()
      .replace(/\p{Dash}/gu, '-');
    if (!REFERENCE.test(reference))
      return { error: 'may hold only A to Z, digits, spaces and the marks - / . _ #' };
    return createTextCell(maxLength).parseText(reference);
  },
});

export const vinCell: CellType = {
  sqlType: 'text',
  parseText(text) {
    const vin = normalizeTypedText(text).replace(/[ -]/g, '').toUpperCase();
    return /^[A-HJ-NPR-Z\d]{17}$/.test(vin)
      ? { value: vin }
      : { error: 'is not a VIN: expected 17 letters and digits, without I, O or Q' };
  },
};

export const mobileCell: CellType = {
  sqlType: 'text',
  parseText(text) {
    const value = parseIndianMobile(text.replace(ZERO_FRACTION, ''));
    return value ? { value } : { error: 'is not one Indian mobile number' };
  },
};

/** A mobile, landline or toll-free number. A spreadsheet may have dropped its leading 0 or +. */
export const phoneCell: CellType = {
  sqlType: 'text',
  parseText(text) {
    const digits = normalizeTypedText(text.replace(ZERO_FRACTION, '')).replace(/[ ().-]/g, '');
    if (TOLL_FREE_NUMBER.test(digits)) return { value: digits };
    return TEN_DIGIT_NUMBER.test(digits)
      ? { value: digits.replace(TEN_DIGIT_NUMBER, '+91$1') }
      : { error: 'is not one Indian phone number with its STD code' };
  },
};

function toEnumLabel(text: string): string {
  return normalizeTypedText(text).toUpperCase().replace(/\.$/, '').replace(/[ -]/g, '_');
}

export const createEnumCell = (sqlType: string, labels: readonly string[]): CellType => ({
  sqlType,
  parseText(text) {
    const value = toEnumLabel(text);
    return labels.includes(value) ? { value } : { error: `is not one of ${labels.join(', ')}` };
  },
});

export const createEnumListCell = (sqlType: string, labels: readonly string[]): CellType => ({
  sqlType: `${sqlType}[]`,
  parseText(text) {
    const values = text.split(/[,;|/]/).map(toEnumLabel);
    return values.every((value) => labels.includes(value))
      ? { value: `{${labels.filter((label) => values.includes(label)).join()}}` }
      : { error: `is not a list of ${labels.join(', ')}` };
  },
});
