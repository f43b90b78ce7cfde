import { LANGUAGES } from '@vos/domain/values/language';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Device } from '../ports/device';

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '0.0.0',
  generateUuid: randomUUID,
  getLanguage() {
    const languages = getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((language) => language === languageCode),
    );
    return languages[0] ?? 'en';
  },
};
