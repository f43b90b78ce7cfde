import { distance } from 'fastest-levenshtein';
import { buildRomanizedPattern } from './romanize';
import { isStopWord, splitWords } from './words';

/** Items with their search keys. Of two equally good matches, the earlier item ranks first. */
export type SearchIndex<Item> = { item: Item; keys: string[] }[];

/** Consecutive typed words, joined as a search key is. */
interface Phrase {
  text: string;
  /** The phrase ends the typed text, so its last word may be incomplete. */
  canBePrefix: boolean;
  maxEditCount: number;
  romanizedPattern: RegExp | undefined;
}

const PHRASE_WORD_COUNTS = [1, 2, 3];
const MIN_PHRASE_LENGTH = 3;
const PREFIX_PENALTY = 1;
const EDIT_PENALTY = 2;

function getMaxEditCount(text: string): number {
  if (text.length < 5) return 0;
  return text.length < 8 ? 1 : 2;
}

function listPhrases(words: string[]): Phrase[] {
  return PHRASE_WORD_COUNTS.flatMap((wordCount) =>
    words.slice(wordCount - 1).flatMap((_, startIndex) => {
      const phraseWords = words.slice(startIndex, startIndex + wordCount);
      const text = phraseWords.join('');
      const isVague = text.length < MIN_PHRASE_LENGTH || phraseWords.every(isStopWord);
      if (isVague && words.length > 1) return [];
      return {
        text,
        canBePrefix: startIndex + wordCount === words.length,
        maxEditCount: phraseWords.some(isStopWord) ? 0 : getMaxEditCount(text),
        romanizedPattern: buildRomanizedPattern(text),
      };
    }),
  );
}

/** The length of the start of `key` that `phrase` spells, or 0. */
function measureSpelledPrefix({ text, romanizedPattern }: Phrase, key: string): number {
  return key.startsWith(text) ? text.length : (romanizedPattern?.exec(key)?.[0].length ?? 0);
}

/** The number of typed letters that `key` accounts for, less a penalty if inexact. 0 is no match. */
function scoreMatch(phrase: Phrase, key: string): number {
  const { text, canBePrefix, maxEditCount } = phrase;
  const prefixLength = measureSpelledPrefix(phrase, key);
  if (prefixLength === key.length) return text.length;
  if (prefixLength > 0 && canBePrefix) return Math.max(text.length - PREFIX_PENALTY, 1);

  // These tests spare most keys the edit distance, which is too slow to run on all of them.
  if (key[0] !== text[0] || Math.abs(key.length - text.length) > maxEditCount) return 0;
  const editCount = distance(text, key);
  return editCount <= maxEditCount ? text.length - editCount * EDIT_PENALTY : 0;
}

function scoreBestMatch(phrases: Phrase[], keys: string[]): number {
  let bestScore = 0;
  for (const phrase of phrases) {
    for (const key of keys) bestScore = Math.max(bestScore, scoreMatch(phrase, key));
  }
  return bestScore;
}

/** The items that are named anywhere in `text`, best match first. */
export function searchIndex<Item>(index: SearchIndex<Item>, text: string): Item[] {
  const phrases = listPhrases(splitWords(text));
  return index
    .map(({ item, keys }) => ({ item, score: scoreBestMatch(phrases, keys) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}
