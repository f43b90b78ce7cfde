import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Id, Nullable, StringEnum, Text, Timestamp } from '../http/schemas';
import { NOTIFICATION_CATEGORIES } from '../notifications/categories';
import { LANGUAGES } from '../values/language';
import { MAX_NAME_LENGTH } from '../values/limits';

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
} satisfies Endpoints;
