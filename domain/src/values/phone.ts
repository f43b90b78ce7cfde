import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { normalizeTypedText } from './typed-text';

/** Returns `text` in E.164 form, or undefined unless it is one Indian mobile number. */
export function parseIndianMobile(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(normalizeTypedText(text), 'IN');
  return phone?.country === 'IN' && phone.isValid() && !phone.ext ? phone.number : undefined;
}

/** Groups the digits of a mobile, landline or toll-free number for display. */
export function formatPhone(number: string): string {
  const phone = parsePhoneNumberFromString(number, 'IN');
  if (!phone) return number;
  return number.startsWith('+') ? phone.formatInternational() : phone.formatNational();
}
