import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Session } from '../../http/authenticator';
import { sessions } from './tables';

export async function signOut({ db }: Context, { sessionId }: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
