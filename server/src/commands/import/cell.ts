/** `error` completes a sentence that starts with the cell's text. */
export type CellResult = { value: string | number | null } | { error: string };

export interface CellType {
  sqlType: string;
  /** `text` is trimmed and not empty. */
  parseText(text: string): CellResult;
}

const NULL_MARKER = /^(|-+|n\/?a|null|nil|none)$/i;
// Exports write `="0123"` or `'0123` to keep a spreadsheet from reading the cell as a number.
const TEXT_GUARD = /^="(.*)"$|^'([+\d].*)$/;
// Joiners are absent: they shape Devanagari.
const INVISIBLE_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;

const SPREADSHEET_DAMAGE = [
  {
    pattern: /^\d([.,]\d+)?E\+\d+$/i,
    error:
      'is in scientific notation, which drops digits: format the column as Text and export it again',
  },
  {
    pattern: /\uFFFD|\?{2}|^\?\s?\d/,
    error: 'has characters that were lost in saving: save the file as "CSV UTF-8"',
  },
  { pattern: /^#(#+|N\/A|NAME\?|[A-Z/0]+!)$/, error: 'is a spreadsheet error, not a value' },
];

/** Also turns line breaks, tabs and NUL into spaces, none of which a stored value may hold. */
export function cleanCell(rawText: string): string {
  return rawText
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(TEXT_GUARD, '$1$2')
    .normalize('NFC');
}

/** Takes the output of `cleanCell`. An empty optional cell is null. */
export function parseCell(
  text: string,
  { type, isOptional }: { type: CellType; isOptional?: true },
): CellResult {
  if (NULL_MARKER.test(text))
    return isOptional ? { value: null } : { error: 'a value is required' };
  const result =
    SPREADSHEET_DAMAGE.find(({ pattern }) => pattern.test(text)) ?? type.parseText(text);
  return 'error' in result ? { error: `"${text}" ${result.error}` } : result;
}
