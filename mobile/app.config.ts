// Lets this file import TypeScript modules, as Expo's configuration guide describes.
import 'tsx/cjs';
import { maker } from '@vos/domain/maker';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: maker.name.en,
  slug: 'vehicle-owner',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: {
    apiUrl: process.env.API_URL as string | undefined,
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
  },
};

export default config;
