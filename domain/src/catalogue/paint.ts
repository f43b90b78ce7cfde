import { maker } from '../maker';

const SILVER = '#B4B9BF';

const CATALOGUE_PAINTS = new Map(Object.entries(maker.paints));

const COLOUR_WORDS = new Map(
  Object.entries({
    white: '#EDEBE6',
    silver: SILVER,
    grey: '#6A6F76',
    gray: '#6A6F76',
    black: '#26282C',
    blue: '#2B5C94',
    teal: '#1F6F78',
    green: '#33664D',
    yellow: '#DDB22F',
    gold: '#BD9A55',
    beige: '#CDBD9F',
    orange: '#D5712B',
    bronze: '#8A6238',
    copper: '#AE6236',
    brown: '#634534',
    red: '#A3272F',
    maroon: '#6B2030',
    purple: '#584075',
  }),
);

/** The hex value of a colour name: the maker's paint, else its last colour word, else silver. */
export function getPaintHex(colour: string): string {
  const name = colour.trim().toLowerCase();
  const wordMatches = name.split(/[^a-z]+/).flatMap((word) => COLOUR_WORDS.get(word) ?? []);
  return CATALOGUE_PAINTS.get(name) ?? wordMatches.at(-1) ?? SILVER;
}
