import nativeChannels from 'expo-notifications/build/NotificationChannelManager';
import nativePermissions from 'expo-notifications/build/NotificationPermissionsModule';
import nativeEmitter from 'expo-notifications/build/NotificationsEmitterModule';
import { Platform } from 'react-native';
import { phonePush } from '../../../mobile/src/adapters/phone-push';

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => {
  const emitter = new globalThis.expo.NativeModule();
  return Object.assign(emitter, {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => emitter.lastResponse ?? null,
    clearLastNotificationResponse: () => (emitter.lastResponse = null),
  });
});
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
// These two call Expo's service.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/getExpoPushTokenAsync', () => ({
  getExpoPushTokenAsync: async () => ({ type: 'expo', data: 'ExponentPushToken[abc]' }),
}));

const CHANNEL_NAMES = { standard: 'Updates', urgent: 'Roadside assistance' };
const TARGET = { screen: 'BookingDetail', id: 'booking-id' };

/** Android hands over the data as a JSON string. */
function buildNativeResponse(data) {
  const content = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { notification: { request: { content } } };
}

function collectTaps() {
  const taps = [];
  phonePush.subscribeToTaps((data) => taps.push(data));
  return taps;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativePermissions.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  nativePermissions.requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [true, 'ExponentPushToken[abc]'],
  [false, undefined],
])('with granted %s, the token is %s', async (granted, expectedToken) => {
  nativePermissions.getPermissionsAsync.mockResolvedValue({ granted });

  expect(await phonePush.getToken()).toBe(expectedToken);
});

test('a permanent denial shows no prompt', async () => {
  nativePermissions.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await phonePush.requestPermission(CHANNEL_NAMES);

  expect(nativePermissions.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('channels exist before the prompt, on Android alone', async () => {
  let channelIds;
  nativePermissions.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = nativeChannels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await phonePush.requestPermission(CHANNEL_NAMES);

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['updates', 'roadside'] : []);
});

test('the tap that launched the app is reported once', () => {
  nativeEmitter.lastResponse = buildNativeResponse(TARGET);

  expect([collectTaps(), collectTaps()]).toEqual([[TARGET], []]);
});

test('a tap while the app runs is reported', () => {
  const taps = collectTaps();

  nativeEmitter.emit('onDidReceiveNotificationResponse', buildNativeResponse(TARGET));

  expect(taps).toEqual([TARGET]);
});
