import nativeModule from 'expo-location/build/ExpoLocation';
import { Platform } from 'react-native';
import { phoneLocator } from '../../../mobile/src/adapters/phone-locator';

jest.mock('expo-location/build/ExpoLocation', () => ({}));
jest.useFakeTimers();

const CURRENT_LATITUDE = 18.76;
const LAST_KNOWN_LATITUDE = 18.5;

const hangForever = () => new Promise(() => undefined);
const buildLocation = (latitude, accuracy) => ({
  coords: { latitude, longitude: 73.43, accuracy },
});

/** Filters as the native modules do. */
function setLastKnownPosition({ ageMs, accuracy }) {
  nativeModule.getLastKnownPositionAsync = async ({
    maxAge = Infinity,
    requiredAccuracy = Infinity,
  }) =>
    ageMs <= maxAge && accuracy <= requiredAccuracy
      ? buildLocation(LAST_KNOWN_LATITUDE, accuracy)
      : null;
}

async function findPosition() {
  const result = phoneLocator.findPosition();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  Object.assign(nativeModule, {
    hasServicesEnabledAsync: async () => true,
    enableNetworkProviderAsync: () => Promise.reject(new Error('Unsatisfied device settings')),
    getForegroundPermissionsAsync: async () => ({ granted: false }),
    requestForegroundPermissionsAsync: async () => ({ granted: true }),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async () => buildLocation(CURRENT_LATITUDE, 8),
  });
});

test('a fix is reported with its accuracy', async () => {
  expect(await findPosition()).toEqual({
    status: 'found',
    position: { lat: CURRENT_LATITUDE, lng: 73.43 },
    accuracyMetres: 8,
  });
});

test.each([
  ['recent and precise is used', { ageMs: 119_000, accuracy: 20 }, LAST_KNOWN_LATITUDE],
  ['over 2 minutes old is ignored', { ageMs: 121_000, accuracy: 20 }, CURRENT_LATITUDE],
  ['coarse gives way to a fix', { ageMs: 1000, accuracy: 2000 }, CURRENT_LATITUDE],
])('a last known position that is %s', async (_description, lastKnown, expectedLatitude) => {
  setLastKnownPosition(lastKnown);

  expect((await findPosition()).position.lat).toBe(expectedLatitude);
});

test('a coarse last known position is used when no fix arrives', async () => {
  setLastKnownPosition({ ageMs: 1000, accuracy: 2000 });
  nativeModule.getCurrentPositionAsync = hangForever;

  expect((await findPosition()).accuracyMetres).toBe(2000);
});

test('a last known position that hangs does not block the fix', async () => {
  nativeModule.getLastKnownPositionAsync = hangForever;

  expect((await findPosition()).status).toBe('found');
});

test('a position that never arrives is unavailable', async () => {
  nativeModule.getCurrentPositionAsync = hangForever;

  expect(await findPosition()).toEqual({ status: 'unavailable' });
});

test('a native error is unavailable', async () => {
  nativeModule.requestForegroundPermissionsAsync = () => Promise.reject(new Error('No activity'));

  expect(await findPosition()).toEqual({ status: 'unavailable' });
});

test('a refused permission is denied', async () => {
  nativeModule.requestForegroundPermissionsAsync = async () => ({ granted: false });

  expect(await findPosition()).toEqual({ status: 'denied' });
});

test('location services that stay off are disabled', async () => {
  nativeModule.hasServicesEnabledAsync = async () => false;

  expect(await findPosition()).toEqual({ status: 'disabled' });
});

test('only Android offers to switch location services on', async () => {
  let isEnabled = false;
  nativeModule.hasServicesEnabledAsync = async () => isEnabled;
  nativeModule.enableNetworkProviderAsync = async () => (isEnabled = true);

  expect((await findPosition()).status).toBe(Platform.OS === 'android' ? 'found' : 'disabled');
});

test('a granted permission is not requested again', async () => {
  nativeModule.getForegroundPermissionsAsync = async () => ({ granted: true });
  nativeModule.requestForegroundPermissionsAsync = jest.fn();

  await findPosition();

  expect(nativeModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
