import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Id, Nullable, StringEnum, Text, Timestamp } from '../http/schemas';
import { NOTIFICATION_CATEGORIES } from '../notifications/categories';
import { LANGUAGES } from '../values/language';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_REFERENCE_LENGTH } from '../values/limits';

const preferenceFields = {
  name: Text(MAX_NAME_LENGTH),
  language: StringEnum(LANGUAGES),
  mutedCategories: Type.Array(StringEnum(NOTIFICATION_CATEGORIES), { uniqueItems: true }),
};

export const User = Type.Object({
  id: Id,
  phone: Type.String(),
  email: Nullable(Type.String({ description: 'Set only once confirmed' })),
  ...preferenceFields,
  createdAt: Timestamp,
});
export type User = Static<typeof User>;

export const profileContract = {
  'GET /me': { summary: 'Get the signed-in customer', response: User },
  'PATCH /me': {
    summary: 'Change the name, language or push toggles',
    body: Type.Partial(Type.Object(preferenceFields)),
    response: User,
  },
  'POST /me/email/code': {
    summary: 'Send a one-time code to an e-mail address',
    body: Type.Object({ email: Text(MAX_EMAIL_LENGTH) }),
    response: Type.Object({ email: Type.String(), resendAfterSeconds: Type.Integer() }),
    errors: [
      'EMAIL_INVALID',
      'EMAIL_UNAVAILABLE',
      'RESEND_TOO_SOON',
      'TOO_MANY_CODES',
      'RATE_LIMITED',
      'CODE_NOT_SENT',
    ],
  },
  'POST /me/email': {
    summary: 'Confirm an e-mail address with its code, and store it',
    body: Type.Object({ email: Text(MAX_EMAIL_LENGTH), code: Text(MAX_REFERENCE_LENGTH) }),
    response: User,
    errors: [
      'EMAIL_INVALID',
      'CODE_MALFORMED',
      'CODE_INCORRECT',
      'CODE_EXPIRED',
      'CODE_ATTEMPTS_EXHAUSTED',
    ],
  },
  'DELETE /me/email': { summary: 'Remove the e-mail address', response: User },
} satisfies Endpoints;
