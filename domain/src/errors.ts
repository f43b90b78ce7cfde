import { authErrors } from './auth/errors';
import { bookingErrors } from './bookings/errors';
import { documentErrors } from './documents/errors';
import { httpErrors } from './http/errors';
import { privacyErrors } from './privacy/errors';
import { profileErrors } from './profile/errors';
import { roadsideErrors } from './roadside/errors';
import { serviceErrors } from './service/errors';
import { warrantyErrors } from './warranty/errors';

export const errors = {
  ...httpErrors,
  ...authErrors,
  ...profileErrors,
  ...bookingErrors,
  ...documentErrors,
  ...serviceErrors,
  ...roadsideErrors,
  ...warrantyErrors,
  ...privacyErrors,
};

export type ErrorCode = keyof typeof errors;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errors, code);
}
