import Constants from 'expo-constants';

/** The `extra` values that `app.config.ts` puts in the build. */
export function readBuildConfig() {
  return (Constants.expoConfig?.extra ?? {}) as { apiUrl?: string; hasGoogleMapsKey?: boolean };
}

export function readApiUrl(): string {
  const { apiUrl } = readBuildConfig();
  if (!apiUrl) throw new Error('API_URL was not set when the app was built');
  return apiUrl.replace(/\/$/, '');
}
