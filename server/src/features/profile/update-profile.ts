import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { users } from '../auth/tables';
import { userJson } from '../auth/user-json';

export async function updateProfile({ db }: Context, { userId, body }: RouteRequest<'PATCH /me'>) {
  const [row] = await db
    .update(users)
    .set({
      name: body.name?.trim() ?? sql`${users.name}`,
      language: body.language,
      mutedCategories: body.mutedCategories,
    })
    .where(eq(users.id, userId))
    .returning({ user: userJson });
  return requireFound(row).user;
}
