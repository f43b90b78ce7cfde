import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { lockKey } from '../../db/lock';
import { ApiError } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { sessions, users } from '../auth/tables';
import { clearPushToken } from './clear-push-token';

/** Moves the token to this customer: on a shared phone it must stop serving the previous one. */
export async function registerPushToken(
  { db }: Context,
  request: RouteRequest<'PUT /me/push-token'>,
): Promise<void> {
  const { userId, sessionId, body } = request;
  await runTransaction(db, async (tx) => {
    // The row lock orders this against a sign-out, which would otherwise leave the token behind.
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) throw new ApiError('UNAUTHENTICATED');

    await lockKey(tx, `push-token:${body.pushToken}`);
    await clearPushToken(tx, body.pushToken);
    await tx
      .update(users)
      .set({ pushToken: body.pushToken, pushSessionId: sessionId })
      .where(eq(users.id, userId));
  });
}
