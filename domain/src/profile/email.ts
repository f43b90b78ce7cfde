import { MAX_EMAIL_LENGTH } from '../values/limits';
import { normalizeTypedText } from '../values/typed-text';

const EMAIL_ADDRESS = /^[\w%'+-]+(\.[\w%'+-]+)*@([a-z\d]+(-+[a-z\d]+)*\.)+[a-z][a-z\d-]+$/;

/** Returns `text` in lower case, or undefined unless it is exactly one e-mail address. */
export function parseEmail(text: string): string | undefined {
  const email = normalizeTypedText(text).toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(email) ? email : undefined;
}
