import type { Localized } from '@vos/domain/values/language';
import { createInstance } from 'i18next';

type StripPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** Takes the keys from `en`, so that a key missing from `hi` does not compile. */
export function defineStrings<Key extends string>(tables: {
  en: Record<Key, string>;
  hi: Record<NoInfer<Key>, string>;
}): Localized<Translate<StripPluralSuffix<Key>>> {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: tables.en }, hi: { translation: tables.hi } },
    lng: 'en',
    initAsync: false,
    keySeparator: false,
    interpolation: { escapeValue: false },
  });
  return {
    en: (key, values) => i18n.t(key as string, { ...values, lng: 'en' }),
    hi: (key, values) => i18n.t(key as string, { ...values, lng: 'hi' }),
  };
}
