import { Type } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { StringEnum, Text, Timestamp } from '../http/schemas';
import { User } from '../profile/contract';
import { LANGUAGES } from '../values/language';
import { MAX_REFERENCE_LENGTH } from '../values/limits';

const signInFields = {
  phone: Text(MAX_REFERENCE_LENGTH),
  language: Type.Optional(StringEnum(LANGUAGES)),
};

export const authContract = {
  'POST /auth/code': {
    summary: 'Send a one-time code to an Indian mobile number',
    access: 'public',
    body: Type.Object(signInFields),
    response: Type.Object({ phone: Type.String(), resendAfterSeconds: Type.Integer() }),
    errors: ['PHONE_INVALID', 'RESEND_TOO_SOON', 'TOO_MANY_CODES', 'RATE_LIMITED', 'CODE_NOT_SENT'],
  },
  'POST /auth/session': {
    summary: 'Exchange a one-time code for a session token',
    access: 'public',
    body: Type.Object({ ...signInFields, code: Text(MAX_REFERENCE_LENGTH) }),
    response: Type.Object({ token: Type.String(), expiresAt: Timestamp, user: User }),
    errors: [
      'PHONE_INVALID',
      'CODE_MALFORMED',
      'CODE_INCORRECT',
      'CODE_EXPIRED',
      'CODE_ATTEMPTS_EXHAUSTED',
    ],
  },
  'DELETE /auth/session': { summary: 'Sign out' },
} satisfies Endpoints;
