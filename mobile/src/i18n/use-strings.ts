import type { Language, Localized } from '@vos/domain/values/language';
import { useDeviceState } from '../storage/device-state';

export function useLanguage(): Language {
  return useDeviceState('language');
}

export function useStrings<Value>(strings: Localized<Value>): Value {
  return strings[useLanguage()];
}
