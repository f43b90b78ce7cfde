import { RESEND_DELAY_SECONDS } from '@vos/domain/auth/one-time-code';
import { DAY_MS } from '@vos/domain/values/duration';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { issueCode } from '../auth/issue-code';
import { users } from '../auth/tables';
import { buildConfirmationMail } from './confirmation-mail';
import { parseEmailClaim } from './email-claim';

/** Applies to a customer over all addresses, and to an address over all customers. */
const MAX_CODES_PER_DAY = 10;

export async function requestEmailCode(
  context: Context,
  { userId, body, now }: RouteRequest<'POST /me/email/code'>,
) {
  const { db, mailer } = context;
  if (!mailer) throw new ApiError('EMAIL_UNAVAILABLE');
  const { email, recipient } = parseEmailClaim(userId, body.email);
  const [user] = await db
    .select({ language: users.language })
    .from(users)
    .where(eq(users.id, userId));
  const { language } = requireFound(user);

  await issueCode(context, {
    recipient,
    sharedLimits: [userId, email].map((subject) => ({
      key: `email-code:${subject}`,
      maxCount: MAX_CODES_PER_DAY,
      windowMs: DAY_MS,
    })),
    sendCode: (code) => mailer.sendMail({ to: email, ...buildConfirmationMail(code, language) }),
    now,
  });
  return { email, resendAfterSeconds: RESEND_DELAY_SECONDS };
}
