import { MINUTE_MS, SECOND_MS } from '@vos/domain/values/duration';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { addTimeout } from '../lib/add-timeout';
import { ignoreError } from '../lib/ignore-error';
import type { LocationResult, Locator } from '../ports/locator';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const LAST_KNOWN_TIMEOUT_MS = SECOND_MS;
const FIX_TIMEOUT_MS = 30 * SECOND_MS;

async function readPosition(): Promise<LocationResult> {
  if (!(await requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
  if (!(await hasServicesEnabledAsync())) return { status: 'disabled' };

  // Either call can hang indefinitely, and neither takes a timeout.
  const { coords } =
    (await addTimeout(
      getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }),
      LAST_KNOWN_TIMEOUT_MS,
    ).catch(ignoreError)) ??
    (await addTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }), FIX_TIMEOUT_MS));
  return {
    status: 'found',
    position: { lat: coords.latitude, lng: coords.longitude },
    accuracyMetres: coords.accuracy,
  };
}

export const phoneLocator: Locator = {
  findPosition: () => readPosition().catch(() => ({ status: 'unavailable' })),
};
