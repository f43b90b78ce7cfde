import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../auth/tables';

/** Matches by token, so that a newer token of the same customer stays. */
export async function clearPushToken(db: Queryable, pushToken: string): Promise<void> {
  await db
    .update(users)
    .set({ pushToken: null, pushSessionId: null })
    .where(eq(users.pushToken, pushToken));
}
