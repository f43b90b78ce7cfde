import { HOUR_MS } from '@vos/domain/values/duration';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { fetchJson, selectOne } from '../../db/json';
import { requireFound } from '../../http/api-error';
import { consumeRateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { users } from '../auth/tables';
import { customerDataJson } from './customer-data-json';

const MAX_EXPORTS_PER_HOUR = 10;

export async function exportData({ db }: Context, { userId, now }: RouteRequest<'GET /me/data'>) {
  const limit = { key: `export:${userId}`, maxCount: MAX_EXPORTS_PER_HOUR, windowMs: HOUR_MS };
  await consumeRateLimit(db, limit, now);

  const data = await fetchJson(
    db,
    selectOne(customerDataJson, sql`FROM ${users} WHERE ${users.id} = ${userId}`),
  );
  return { exportedAt: now.toISOString(), ...requireFound(data) };
}
