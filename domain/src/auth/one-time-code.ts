import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../values/duration';
import { normalizeTypedText } from '../values/typed-text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_DELAY_SECONDS = 30;

const SEND_LIMITS = [
  { maxCount: 10, windowMs: DAY_MS, code: 'TOO_MANY_CODES' },
  { maxCount: 5, windowMs: HOUR_MS, code: 'TOO_MANY_CODES' },
  { maxCount: 1, windowMs: RESEND_DELAY_SECONDS * SECOND_MS, code: 'RESEND_TOO_SOON' },
] as const;

interface SendRefusal {
  code: (typeof SEND_LIMITS)[number]['code'];
  retryAfterSeconds: number;
}

/** Returns the longest-lasting limit that forbids another code. `sendTimes` is newest first. */
export function findSendRefusal(sendTimes: Date[], now: Date): SendRefusal | undefined {
  const refusals = SEND_LIMITS.flatMap(({ maxCount, windowMs, code }) => {
    const oldestCounted = sendTimes[maxCount - 1];
    const remainingMs = oldestCounted ? oldestCounted.getTime() + windowMs - now.getTime() : 0;
    return remainingMs > 0 ? [{ code, retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS) }] : [];
  });
  return refusals.sort((a, b) => b.retryAfterSeconds - a.retryAfterSeconds)[0];
}

/** Returns the digits of a typed or pasted code, or undefined unless there are `CODE_LENGTH`. */
export function parseCode(text: string): string | undefined {
  const code = normalizeTypedText(text).replace(/[\s-]/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : undefined;
}
