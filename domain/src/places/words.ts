import { normalizeTypedText } from '../values/typed-text';

/** Splits `text` into lower-case words without accents, and unifies Hindi spelling variants. */
export function splitWords(text: string): string[] {
  return (
    normalizeTypedText(text)
      .toLowerCase()
      .normalize('NFD')
      // Latin accents and the nukta.
      .replace(/[\u0300-\u036F]|\u093C/g, '')
      // A half nasal and the chandrabindu are also written as the anusvara: मुम्बई, मुंबई.
      .replace(/[ङञणनम]\u094D|\u0901/g, '\u0902')
      .match(/[\u0900-\u0963a-z]+/g) ?? []
  );
}

/** A name without case, accents, spaces or punctuation, so that `Dehra Dūn` equals `dehradun`. */
export function toSearchKey(name: string): string {
  // Most names are one plain word, and Unicode normalization is slow under Hermes on Android.
  return /^[A-Za-z]+$/.test(name) ? name.toLowerCase() : splitWords(name).join('');
}

/** Words that describe a landmark without naming a town, in the form that `splitWords` returns. */
const STOP_WORDS = new Set(
  `after and at before behind between bridge bus bypass center centre chowk dhaba expressway flyover
   from gate highway hospital hotel in ke km main mall mandir market motors nagar naka near nh of on
   opposite paas petrol plaza police pump railway road school se service stand station temple the to
   toll towards village workshop
   आगे और का की के गांव चौक टोल ढाबा नाका पंप पर पहले पास पीछे पुल पेट्रोल बस मंदिर में रोड सामने से स्टेशन हाईवे होटल`.split(
    /\s+/,
  ),
);

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
