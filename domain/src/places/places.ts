import type { Language, Localized } from '../values/language';
import type { Position } from '../values/position';
import records from './india-places.json';
import { STATES } from './states';

export interface Place extends Position {
  /** Unique within one build of the app. */
  id: number;
  /** `hi` repeats `en` where no Hindi name is known. */
  name: Localized;
  state: Localized;
  /** Former names and other spellings. */
  aliases: string[];
}

/** Parses a record that `dev/places/build-places.ts` wrote. */
function parsePlace(record: string, id: number): Place {
  const [stateCode = '', lat, lng, en = '', hi = '', ...aliases] = record.split('|');
  const state = STATES[stateCode];
  if (!state) throw new Error(`Unknown state code in place record ${record}`);
  return { id, name: { en, hi: hi || en }, state, lat: Number(lat), lng: Number(lng), aliases };
}

let places: Place[] | undefined;

/** India's towns, largest first. Parsed on first use, so that launch does not pay for it. */
export function listPlaces(): readonly Place[] {
  places ??= records.map(parsePlace);
  return places;
}

export function formatPlace({ name, state }: Place, language: Language): string {
  return name.en === state.en ? state[language] : `${name[language]}, ${state[language]}`;
}
