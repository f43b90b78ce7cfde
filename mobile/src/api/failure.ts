import { errors, type ErrorCode } from '@vos/domain/errors';
import type { ProblemExtensions } from '@vos/domain/http/problem';
import type { Localized } from '@vos/domain/values/language';

/** `NO_RESPONSE` covers a timeout and a lost connection: the server may still have acted. */
export type FailureCode = ErrorCode | 'NO_RESPONSE';

const NO_RESPONSE_TEXT: Localized = {
  en: "We couldn't reach our server. Check your connection and try again.",
  hi: 'सर्वर से संपर्क नहीं हो सका। इंटरनेट जाँचकर फिर से कोशिश करें।',
};

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(code);
  }
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiFailure ? error.code : 'INTERNAL_ERROR';
}

/** True when the server gave no verdict, so that the same request can succeed later. */
export function isServerUnreachable(error: unknown): boolean {
  const code = getFailureCode(error);
  return code === 'NO_RESPONSE' || code === 'SERVICE_UNAVAILABLE';
}

export function describeFailure(error: unknown): Localized {
  const code = getFailureCode(error);
  return code === 'NO_RESPONSE' ? NO_RESPONSE_TEXT : errors[code];
}
