import { maker } from '../maker';
import { formatPlace } from '../places/places';
import { searchIndex } from '../places/search-index';
import { searchPlaces } from '../places/search-places';
import { isStopWord, splitWords, toSearchKey } from '../places/words';
import type { Language } from '../values/language';
import type { Position } from '../values/position';

export interface LandmarkSuggestion extends Position {
  id: string;
  label: string;
}

type Centre = Position & { id: string; name: string; city: string };

const MAX_CENTRE_COUNT = 2;
const MAX_TOWN_COUNT = 3;

/** The whole name, and each word of it that tells this centre from others. */
function listCentreKeys({ name, city }: Centre): string[] {
  const sharedWords = splitWords(`${maker.name.en} ${city}`);
  const ownWords = splitWords(name).filter(
    (word) => !isStopWord(word) && !sharedWords.includes(word),
  );
  return [toSearchKey(name), ...ownWords].filter((key) => key !== '');
}

/** Returns a function that lists the `centres` and the towns that a landmark's text names. */
export function createLandmarkSuggester(centres: Centre[], language: Language) {
  const centreIndex = centres.map((centre) => ({ item: centre, keys: listCentreKeys(centre) }));

  return (text: string): LandmarkSuggestion[] => [
    ...searchIndex(centreIndex, text)
      .slice(0, MAX_CENTRE_COUNT)
      .map(({ id, name, city, lat, lng }) => ({ id, label: `${name}, ${city}`, lat, lng })),
    ...searchPlaces(text, MAX_TOWN_COUNT).map((place) => ({
      id: String(place.id),
      label: formatPlace(place, language),
      lat: place.lat,
      lng: place.lng,
    })),
  ];
}
