const DEVANAGARI_ZERO = 0x0966;
const INVISIBLE_MARKS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Converts Devanagari and full-width digits to ASCII and removes the marks that pasting adds. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .trim();
}
