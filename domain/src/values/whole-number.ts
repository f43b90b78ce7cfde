import { normalizeTypedText } from './typed-text';

type WholeNumberError = 'EMPTY' | 'NOT_WHOLE' | 'NOT_A_NUMBER';

type WholeNumberResult = { value: number } | { error: WholeNumberError };

// Ungrouped, or grouped the Indian or the international way. `12,5` could be a decimal.
const WHOLE_NUMBER = /^(\d+|\d{1,3}([, ]\d{2,3})*[, ]\d{3})$/;
const DECIMAL_NUMBER = /^[\d, ]*[.,]\d+$/;
const KILOMETRE_UNIT = /\s*(kms?|कि\.?\s?मी|किलोमीटर)\.?$/i;

export function parseWholeNumber(text: string): WholeNumberResult {
  const normalized = normalizeTypedText(text);
  if (normalized === '') return { error: 'EMPTY' };
  if (WHOLE_NUMBER.test(normalized)) return { value: Number(normalized.replace(/\D/g, '')) };
  return { error: DECIMAL_NUMBER.test(normalized) ? 'NOT_WHOLE' : 'NOT_A_NUMBER' };
}

export function parseKilometres(text: string): WholeNumberResult {
  return parseWholeNumber(normalizeTypedText(text).replace(KILOMETRE_UNIT, ''));
}

/** Groups digits as lakhs and crores. `Intl.NumberFormat` under Hermes varies by OS version. */
export function formatWholeNumber(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}
