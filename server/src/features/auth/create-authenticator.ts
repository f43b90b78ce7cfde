import { getSessionExpiry } from '@vos/domain/auth/session-expiry';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { buildJsonObject } from '../../db/json';
import { ApiError } from '../../http/api-error';
import type { AuthenticatedRead, Authenticator, Selector } from '../../http/authenticator';
import { hashSessionToken } from './session-token';
import { sessions } from './tables';

async function renewSession(db: Database, tokenHash: string, now: Date): Promise<void> {
  const hasToken = eq(sessions.tokenHash, tokenHash);
  const [session] = await db
    .select({ createdAt: sessions.createdAt })
    .from(sessions)
    .where(hasToken);
  if (!session) return;
  await db
    .update(sessions)
    .set({ lastUsedAt: now, expiresAt: getSessionExpiry(session.createdAt, now) })
    .where(hasToken);
}

export function createAuthenticator(db: Database): Authenticator {
  function prepareRead<Row>(name: string, select: Selector<Row>): AuthenticatedRead<Row> {
    const requestTime = sql`${sql.placeholder('now')}::timestamptz`;
    const statement = db
      .select({
        // Drizzle drops table names from columns directly inside a field, so this one is nested.
        row: sql<Row>`${select(sessions.userId)}`,
        // Use is recorded once an hour, which keeps nearly all reads free of writes.
        needsRenewal: sql<boolean>`${sessions.lastUsedAt} < ${requestTime} - interval '1 hour'`,
      })
      .from(sessions)
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          sql`${sessions.expiresAt} > ${requestTime}`,
        ),
      )
      .prepare(name);

    return async (token, now, placeholders) => {
      const tokenHash = hashSessionToken(token);
      // On Node 20, a spread followed by more properties is slower, and every request runs this.
      const [result] = await statement.execute(
        Object.assign({}, placeholders, { tokenHash, now: now.toISOString() }),
      );
      if (!result) throw new ApiError('UNAUTHENTICATED');
      if (result.needsRenewal) await renewSession(db, tokenHash, now);
      return result.row;
    };
  }

  const readSession = prepareRead('session', () =>
    buildJsonObject({ userId: sessions.userId, sessionId: sessions.id }),
  );

  async function findStoredSessions(sessionIds: string[]): Promise<Set<string>> {
    const rows = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(sql`${sessions.id} = ANY (${sql.param(sessionIds)})`);
    return new Set(rows.map((row) => row.id));
  }

  return {
    prepareRead,
    findStoredSessions,
    authenticateToken: (token, now) => readSession(token, now, {}),
  };
}
