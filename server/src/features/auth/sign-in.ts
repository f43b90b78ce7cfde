import { getSessionExpiry } from '@vos/domain/auth/session-expiry';
import { parseIndianMobile } from '@vos/domain/values/phone';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/rows';
import { ApiError } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { redeemCode } from './redeem-code';
import { generateSessionToken, hashSessionToken } from './session-token';
import { sessions, users } from './tables';
import { userJson } from './user-json';

export async function signIn(context: Context, { body, now }: RouteRequest<'POST /auth/session'>) {
  const phone = parseIndianMobile(body.phone);
  if (!phone) throw new ApiError('PHONE_INVALID');

  return redeemCode(context, { recipient: phone, typedCode: body.code, now }, async (tx) => {
    const fields = { phone, language: body.language };
    const { user } = await tx
      .insert(users)
      .values(fields)
      .onConflictDoUpdate({ target: users.phone, set: fields })
      .returning({ user: userJson })
      .then(getOnlyRow);

    const token = generateSessionToken();
    const expiresAt = getSessionExpiry(now, now);
    await tx.insert(sessions).values({
      userId: user.id,
      tokenHash: hashSessionToken(token),
      createdAt: now,
      lastUsedAt: now,
      expiresAt,
    });
    return { token, expiresAt: expiresAt.toISOString(), user };
  });
}
