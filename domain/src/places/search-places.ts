import type { Localized } from '../values/language';
import { listPlaces, type Place } from './places';
import { searchIndex, type SearchIndex } from './search-index';
import { STATES } from './states';
import { splitWords, toSearchKey } from './words';

let placeIndex: SearchIndex<Place> | undefined;

function getPlaceIndex(): SearchIndex<Place> {
  placeIndex ??= listPlaces().map((place) => ({
    item: place,
    keys: [...new Set([place.name.en, place.name.hi]), ...place.aliases].map(toSearchKey),
  }));
  return placeIndex;
}

/** Separates the state from a text such as `Aurangabad, Bihar`. */
function splitTrailingState(text: string): { placeText: string; state?: Localized } {
  const normalizedText = splitWords(text).join(' ');
  for (const state of Object.values(STATES)) {
    const suffix = Object.values(state)
      .map((name) => ` ${splitWords(name).join(' ')}`)
      .find((candidate) => normalizedText.endsWith(candidate));
    if (suffix) return { placeText: normalizedText.slice(0, -suffix.length), state };
  }
  return { placeText: normalizedText };
}

/** Towns named in `text`, best first, by a present or former name, a prefix or a misspelling. */
export function searchPlaces(text: string, maxCount = 5): Place[] {
  if (text.trim() === '') return [];
  const matches = searchIndex(getPlaceIndex(), text);
  const { placeText, state } = splitTrailingState(text);
  const matchesInState = state
    ? searchIndex(getPlaceIndex(), placeText).filter((place) => place.state === state)
    : [];
  return [...new Set([...matchesInState, ...matches])].slice(0, maxCount);
}
