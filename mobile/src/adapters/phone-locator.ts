import { MINUTE_MS, SECOND_MS } from '@vos/domain/values/duration';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { addTimeout } from '../lib/add-timeout';
import { ignoreError } from '../lib/ignore-error';
import type { LocationResult, Locator } from '../ports/locator';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const PRECISE_ACCURACY_METRES = 100;

// Both position calls can hang indefinitely, and neither takes a timeout.
const LAST_KNOWN_TIMEOUT_MS = SECOND_MS;
const FIX_TIMEOUT_MS = 30 * SECOND_MS;

function readRecentPosition(requiredAccuracy?: number) {
  const position = getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS, requiredAccuracy });
  return addTimeout(position, LAST_KNOWN_TIMEOUT_MS).catch(ignoreError);
}

function readCurrentPosition() {
  // With the dialog, Android rejects unless the owner enables network location, though GPS works.
  const position = getCurrentPositionAsync({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return addTimeout(position, FIX_TIMEOUT_MS).catch(ignoreError);
}

async function enableLocationServices(): Promise<boolean> {
  if (await hasServicesEnabledAsync()) return true;
  // Opens Android's one-tap dialog, and does nothing on iOS.
  await enableNetworkProviderAsync().catch(ignoreError);
  return hasServicesEnabledAsync();
}

/** On Android, a request pauses the app, and prompts again after an approximate grant. */
async function ensurePermission(): Promise<boolean> {
  if ((await getForegroundPermissionsAsync()).granted) return true;
  return (await requestForegroundPermissionsAsync()).granted;
}

async function readPosition(): Promise<LocationResult> {
  if (!(await enableLocationServices())) return { status: 'disabled' };
  if (!(await ensurePermission())) return { status: 'denied' };

  const location =
    (await readRecentPosition(PRECISE_ACCURACY_METRES)) ??
    (await readCurrentPosition()) ??
    (await readRecentPosition());
  if (!location) return { status: 'unavailable' };

  const { latitude, longitude, accuracy } = location.coords;
  return { status: 'found', position: { lat: latitude, lng: longitude }, accuracyMetres: accuracy };
}

export const phoneLocator: Locator = {
  findPosition: () => readPosition().catch(() => ({ status: 'unavailable' })),
};
