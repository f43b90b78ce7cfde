import { HOUR_MS } from '@vos/domain/values/duration';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import { consumeRateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { users } from '../auth/tables';
import { customerDataJson } from './customer-data-json';

const MAX_EXPORTS_PER_HOUR = 10;

export async function exportData({ db }: Context, { userId, now }: RouteRequest<'GET /me/data'>) {
  const limit = { key: `export:${userId}`, maxCount: MAX_EXPORTS_PER_HOUR, windowMs: HOUR_MS };
  await consumeRateLimit(db, limit, now);

  const [row] = await db
    // Drizzle drops table names from columns directly inside a field, so this one is nested.
    .select({ data: sql<typeof customerDataJson._.type>`${customerDataJson}` })
    .from(users)
    .where(eq(users.id, userId));
  return { exportedAt: now.toISOString(), ...requireFound(row).data };
}
