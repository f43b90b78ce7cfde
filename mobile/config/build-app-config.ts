import { maker } from '@vos/domain/maker';
import { PUSH_CHANNELS } from '@vos/domain/notifications/channels';
import { LANGUAGES, type Language } from '@vos/domain/values/language';
import type { ExpoConfig } from 'expo/config';
import type { BuildEnvironment } from './check-release';
import { BLOCKED_ANDROID_PERMISSIONS, PERMISSION_TEXTS } from './permissions';
import { withICloudBackupExclusion } from './with-icloud-backup-exclusion';
import { withPermissionTexts } from './with-permission-texts';

export const appIdentity = { name: maker.name.en, slug: 'vehicle-owner', version: '1.0.0' };

function buildLocale(language: Language) {
  return {
    ios: { CFBundleDisplayName: maker.name[language], ...PERMISSION_TEXTS[language] },
    android: { app_name: maker.name[language] },
  };
}

/** `assetsDirectory` is relative to the Expo project that uses the result. */
export function buildAppConfig(
  { API_URL, EAS_PROJECT_ID, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_JSON }: BuildEnvironment,
  assetsDirectory = './assets',
): ExpoConfig {
  const emblem = `${assetsDirectory}/emblem.png`;
  const accent = maker.accent.light;

  const config: ExpoConfig = {
    ...appIdentity,
    scheme: maker.linkScheme,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, buildLocale(language)])),
    ios: {
      bundleIdentifier: maker.appId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: maker.appId,
      adaptiveIcon: { foregroundImage: emblem, monochromeImage: emblem, backgroundColor: accent },
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      googleServicesFile: GOOGLE_SERVICES_JSON,
    },
    plugins: [
      ['expo-splash-screen', { image: emblem, imageWidth: 240, backgroundColor: accent }],
      ['expo-localization', { supportedLocales: [...LANGUAGES] }],
      // Its rules keep the app's files out of a phone-to-phone transfer, which ignores `allowBackup`.
      ['expo-secure-store', { configureAndroidBackup: true }],
      [
        'expo-notifications',
        {
          icon: `${assetsDirectory}/notification-icon.png`,
          color: accent,
          defaultChannel: PUSH_CHANNELS.standard,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ],
    extra: {
      apiUrl: API_URL,
      hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
      eas: { projectId: EAS_PROJECT_ID },
    },
  };
  return withICloudBackupExclusion(withPermissionTexts(config));
}
