import type { Language } from '@vos/domain/values/language';

export interface Device {
  appVersion: string;
  /** The first of the phone's languages that the app has. */
  getLanguage(): Language;
  generateUuid(): string;
}
