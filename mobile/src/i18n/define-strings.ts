import type { Language, Localized } from '@vos/domain/values/language';
import { createInstance, type i18n } from 'i18next';

type StripPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

function createI18n(language: Language, table: Record<string, string>): i18n {
  const instance = createInstance();
  void instance.init({
    resources: { [language]: { translation: table } },
    lng: language,
    initAsync: false,
    keySeparator: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Most texts have no values, so i18next is set up for the first one that has. */
function createTranslate(language: Language, table: Record<string, string>): Translate<string> {
  let instance: i18n | undefined;
  return (key, values) => {
    if (!values) return table[key] ?? key;
    instance ??= createI18n(language, table);
    return instance.t(key, values);
  };
}

/** Takes the keys from `en`, so that a key missing from `hi` does not compile. */
export function defineStrings<Key extends string>(tables: {
  en: Record<Key, string>;
  hi: Record<NoInfer<Key>, string>;
}): Localized<Translate<StripPluralSuffix<Key>>> {
  return { en: createTranslate('en', tables.en), hi: createTranslate('hi', tables.hi) };
}
