import type { Localized } from '../values/language';
import type { DocumentType } from './requirements';

/** The title of a rejection's notification, and the next step on the booking's card. */
export const REUPLOAD_PROMPTS: Record<DocumentType, Localized> = {
  ID_PROOF: { en: 'Re-upload your ID proof', hi: 'पहचान का प्रमाण फिर से अपलोड करें' },
  ADDRESS_PROOF: { en: 'Re-upload your address proof', hi: 'पते का प्रमाण फिर से अपलोड करें' },
  PAN: { en: 'Re-upload your PAN card', hi: 'पैन कार्ड फिर से अपलोड करें' },
  PHOTO: { en: 'Re-upload your photo', hi: 'अपनी फ़ोटो फिर से अपलोड करें' },
};
