import { parseEmail } from '@vos/domain/profile/email';
import { ApiError } from '../../http/api-error';

/** `recipient` binds a one-time code to both the customer and the address that it was sent to. */
export function parseEmailClaim(userId: string, typedEmail: string) {
  const email = parseEmail(typedEmail);
  if (!email) throw new ApiError('EMAIL_INVALID');
  return { email, recipient: `${userId}:${email}` };
}
