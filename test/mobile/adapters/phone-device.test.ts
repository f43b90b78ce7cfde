import { getLocales } from 'expo-localization/build/ExpoLocalization';
import { phoneDevice } from '../../../mobile/src/adapters/phone-device';

jest.mock('expo-localization/build/ExpoLocalization', () => ({ getLocales: jest.fn() }));

test.each([
  [['hi', 'en'], 'hi'],
  [['en', 'hi'], 'en'],
  [['mr', 'hi', 'en'], 'hi'],
  [['ta'], 'en'],
])('a phone set to %j starts in %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(phoneDevice.getLanguage()).toBe(expected);
});
