import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { RouteRequest } from '../../http/router';
import { redeemCode } from '../auth/redeem-code';
import { users } from '../auth/tables';
import { parseEmailClaim } from './email-claim';
import { updateProfile } from './update-profile';

export async function confirmEmail(
  context: Context,
  { userId, body, now }: RouteRequest<'POST /me/email'>,
) {
  const { db } = context;
  const { email, recipient } = parseEmailClaim(userId, body.email);
  // A repeat after a lost reply succeeds, although its code is used up.
  const isConfirmed =
    (await db.$count(users, and(eq(users.id, userId), eq(users.email, email)))) > 0;
  if (isConfirmed) return updateProfile(db, userId, { email });
  return redeemCode(context, { recipient, typedCode: body.code, now }, (tx) =>
    updateProfile(tx, userId, { email }),
  );
}
