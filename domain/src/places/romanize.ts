// Each entry maps Devanagari letters to a pattern of their usual spellings in English place names.

const CONSONANTS = {
  क: '[kcq]',
  ख: 'kh',
  ग: 'gh?',
  घ: 'gh',
  च: 'ch?',
  छ: 'chh?',
  ज: '[jz]',
  झ: 'jh',
  टठतथ: 'th?',
  डढ: '[dr]h?',
  दध: 'dh?',
  ङञणन: 'nn?',
  प: 'pp?',
  फ: '(ph|f)',
  ब: 'b',
  भ: 'bh',
  म: 'm',
  य: '[yi]?',
  र: 'r',
  लळ: 'll?',
  व: '[vw]',
  शषस: 'sh?',
  ह: 'h',
};

const VOWELS_AND_SIGNS = {
  अआा: 'a?',
  इईिी: '(i|ee|y)',
  उऊुू: '(u|oo)',
  एे: 'e',
  ऐै: '(ai|e|y)',
  ओो: 'o',
  औौ: '(au|o)',
  ऋृ: 'ri',
  'ं': '[nm]?',
  '्': '',
};

function findSpelling(table: Record<string, string>, letter: string): string | undefined {
  return Object.entries(table).find(([letters]) => letters.includes(letter))?.[1];
}

function romanizeLetter(letter: string): string {
  const consonant = findSpelling(CONSONANTS, letter);
  // A consonant's inherent vowel is written in some names and dropped in others.
  return consonant ? `${consonant}a?` : (findSpelling(VOWELS_AND_SIGNS, letter) ?? letter);
}

/**
 * A pattern for search keys that start with an English spelling of `searchKey`, since most towns
 * have no Hindi name in the data. Undefined unless `searchKey` is in Devanagari.
 */
export function buildRomanizedPattern(searchKey: string): RegExp | undefined {
  if (/[a-z]/.test(searchKey)) return undefined;
  return new RegExp(`^${searchKey.replace(/./g, romanizeLetter)}`);
}
