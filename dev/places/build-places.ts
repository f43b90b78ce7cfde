// Writes the app's list of towns from GeoNames (CC BY 4.0): `npx tsx dev/places/build-places.ts`.
import { toSearchKey } from '@vos/domain/places/words';
import { writeFile } from 'node:fs/promises';
import { CURRENT_NAMES, EXTRA_ALIASES, OVERSTATED_POPULATIONS } from './corrections';
import { HINDI_NAMES } from './hindi-names';
import { readIndianCities, type City } from './read-indian-cities';

const OUTPUT_URL = new URL('../../domain/src/places/india-places.json', import.meta.url);
const COORDINATE_DECIMALS = 3;

// Excludes airport codes (upper case) and machine transliterations (lower case).
const ENGLISH_NAME = /^[A-Z][a-z][A-Za-z ]{2,}$/;
const DEVANAGARI_NAME = /^[\u0900-\u0963 ]+$/;

function getCorrectionKey(city: City): string {
  return `${city.asciiName}/${city.admin1Code}`;
}

function getPopulation(city: City): number {
  return OVERSTATED_POPULATIONS.includes(getCorrectionKey(city)) ? 0 : city.population;
}

function getDisplayedNames(city: City): [english: string, hindi: string] {
  const name = CURRENT_NAMES[getCorrectionKey(city)] ?? city.asciiName;
  return [name, HINDI_NAMES[name] ?? ''];
}

function getNameKey(city: City, name: string): string {
  return `${toSearchKey(name)}/${city.admin1Code}`;
}

/** One alias per search key, except those that a town of the same state is displayed under. */
function listAliases(city: City, displayedNameKeys: Set<string>): string[] {
  const aliases = [
    city.asciiName,
    ...city.alternateNames.filter((name) => ENGLISH_NAME.test(name) || DEVANAGARI_NAME.test(name)),
    ...(EXTRA_ALIASES[getCorrectionKey(city)] ?? []),
  ].filter((alias) => !displayedNameKeys.has(getNameKey(city, alias)));
  return [...new Map(aliases.map((alias) => [toSearchKey(alias), alias])).values()];
}

const cities = await readIndianCities();
const displayedNameKeys = new Set(
  cities.flatMap((city) => getDisplayedNames(city).map((name) => getNameKey(city, name))),
);
const records = cities
  .toSorted((first, second) => getPopulation(second) - getPopulation(first))
  .map((city) =>
    [
      city.admin1Code,
      city.latitude.toFixed(COORDINATE_DECIMALS),
      city.longitude.toFixed(COORDINATE_DECIMALS),
      ...getDisplayedNames(city),
      ...listAliases(city, displayedNameKeys),
    ].join('|'),
  );
await writeFile(OUTPUT_URL, `${JSON.stringify(records, null, 1)}\n`);
