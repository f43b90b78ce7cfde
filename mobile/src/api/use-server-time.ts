import { usePhoneTime } from '../lib/use-phone-time';
import { useDeviceState } from '../storage/device-state';

/** The server's time, whatever the phone's clock says, refreshed every `intervalMs`. */
export function useServerTime(intervalMs: number): Date {
  return new Date(usePhoneTime(intervalMs) + useDeviceState('clockOffsetMs'));
}
