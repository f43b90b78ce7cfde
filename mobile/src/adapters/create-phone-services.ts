import { Platform } from 'react-native';
import type { AppServices } from '../ports/services';
import { readBuildConfig } from './build-config';
import { phoneCalendar } from './phone-calendar';
import { phoneCamera } from './phone-camera';
import { phoneDevice } from './phone-device';
import { phoneFileSharer } from './phone-file-sharer';
import { phoneFileStore } from './phone-file-store';
import { phoneImageEditor } from './phone-image-editor';
import { phoneLauncher } from './phone-launcher';
import { phoneLocator } from './phone-locator';
import { PhoneMap } from './phone-map';
import { phoneNetwork } from './phone-network';
import { phonePush } from './phone-push';
import { phoneSecureStore } from './phone-secure-store';
import { phoneUncaughtErrors } from './phone-uncaught-errors';

export function createPhoneServices(apiUrl: string): AppServices {
  // Google Maps crashes an Android app that has no key.
  const hasMap = Platform.OS === 'ios' || readBuildConfig().hasGoogleMapsKey;
  return {
    apiUrl,
    device: phoneDevice,
    secureStore: phoneSecureStore,
    files: phoneFileStore,
    network: phoneNetwork,
    launcher: phoneLauncher,
    push: phonePush,
    locator: phoneLocator,
    camera: phoneCamera,
    imageEditor: phoneImageEditor,
    calendar: phoneCalendar,
    fileSharer: phoneFileSharer,
    uncaughtErrors: phoneUncaughtErrors,
    MapView: hasMap ? PhoneMap : undefined,
  };
}
