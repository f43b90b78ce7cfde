import { randomUUID } from 'node:crypto';
import { NativeModules, View } from 'react-native';
import { ExpoFetchModule } from './expo-fetch';
import { nativeNetwork } from './http';
import { ExpoImageManipulator, ExponentImagePicker } from './images';
import { Networking } from './networking';
import { WebSocketModule } from './web-socket';

export const PHONE_POSITION = { lat: 18.7546, lng: 73.4062 };

const FRAME = { x: 0, y: 0, width: 360, height: 720 };
const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

const grantPermission = async () => ({ granted: true });

function createEmitter(methods) {
  return Object.assign(new globalThis.expo.NativeModule(), { removeListeners: jest.fn() }, methods);
}

function createExpoModules(apiUrl) {
  const secrets = new Map();
  const manifest = { version: '1.0.0', extra: { apiUrl, eas: { projectId: randomUUID() } } };
  const coords = { latitude: PHONE_POSITION.lat, longitude: PHONE_POSITION.lng, accuracy: 8 };
  return {
    ExpoFetchModule,
    ExpoImageManipulator,
    ExponentImagePicker,
    ExpoNetwork: nativeNetwork,
    ExponentConstants: { manifest, executionEnvironment: 'bare' },
    ExpoApplication: { applicationId: 'example.maker.owner' },
    ExpoCrypto: { randomUUID },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
    ExpoPushTokenManager: createEmitter({
      getDevicePushTokenAsync: async () => 'device-token',
    }),
    ExpoNotificationPermissionsModule: { getPermissionsAsync: grantPermission },
    ExpoNotificationsEmitter: createEmitter({
      __expo_module_name__: 'ExpoNotificationsEmitter',
      getLastNotificationResponse: () => null,
      clearLastNotificationResponse: jest.fn(),
    }),
    NotificationsServerRegistrationModule: {
      getInstallationIdAsync: async () => randomUUID(),
      getRegistrationInfoAsync: async () => null,
      setRegistrationInfoAsync: jest.fn(),
    },
    ExpoLocation: {
      hasServicesEnabledAsync: async () => true,
      getForegroundPermissionsAsync: grantPermission,
      getLastKnownPositionAsync: async () => ({ coords }),
    },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => secrets.set(key, value),
      deleteValueWithKeyAsync: async (key) => secrets.delete(key),
    },
    // jest-expo supplies these two, which a release build lacks.
    ExpoGo: null,
    ExpoUpdates: null,
  };
}

function installExpoModules(modules) {
  const core = jest.requireMock('expo-modules-core');
  for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const loadPresetModule = core[loaderName];
    core[loaderName] = (name) => (name in modules ? modules[name] : loadPresetModule(name));
  }
}

function installReactNativeModules() {
  Object.assign(NativeModules.Networking, Networking);
  Object.assign(NativeModules.WebSocketModule, WebSocketModule);
  Object.defineProperties(NativeModules, {
    RNMapsAirModule: { value: {} },
    RNCSafeAreaContext: {
      value: { getConstants: () => ({ initialWindowMetrics: { frame: FRAME, insets: INSETS } }) },
    },
  });
  // FlashList renders no row until it has measured its views.
  View.prototype.measureLayout = (_parent, reportLayout) =>
    reportLayout(FRAME.x, FRAME.y, FRAME.width, FRAME.height);
}

/** Call before the app loads. Modules that are not named here keep jest-expo's implementation. */
export function installNativeModules(apiUrl) {
  installExpoModules(createExpoModules(apiUrl));
  installReactNativeModules();
}
