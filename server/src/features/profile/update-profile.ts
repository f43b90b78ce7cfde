import type { User } from '@vos/domain/profile/contract';
import { normalizeName } from '@vos/domain/profile/name';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { requireFound } from '../../http/api-error';
import { users } from '../auth/tables';
import { userJson } from '../auth/user-json';

type ProfileChanges = Partial<Pick<User, 'name' | 'email' | 'language' | 'mutedCategories'>>;

export async function updateProfile(
  db: Queryable,
  userId: string,
  { name, ...changes }: ProfileChanges,
): Promise<User> {
  const [row] = await db
    .update(users)
    // `name` is always assigned, because an UPDATE needs at least one column.
    .set({ ...changes, name: name === undefined ? sql`${users.name}` : normalizeName(name) })
    .where(eq(users.id, userId))
    .returning({ user: userJson });
  return requireFound(row).user;
}
