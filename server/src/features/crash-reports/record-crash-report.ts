import { HOUR_MS } from '@vos/domain/values/duration';
import type { Context } from '../../context';
import { consumeRateLimit } from '../../http/rate-limit';
import type { RouteRequest } from '../../http/router';
import { crashReports } from './tables';

const MAX_REPORTS_PER_ADDRESS_PER_HOUR = 60;
const MAX_REPORTS_PER_HOUR = 2000;

export async function recordCrashReport(
  { db }: Context,
  { body, clientAddress, now }: RouteRequest<'POST /crash-reports'>,
): Promise<void> {
  // In this order, an address past its own limit uses up none of the overall one.
  const limits = [
    { key: `crash-report:${clientAddress}`, maxCount: MAX_REPORTS_PER_ADDRESS_PER_HOUR },
    { key: 'crash-report', maxCount: MAX_REPORTS_PER_HOUR },
  ];
  for (const limit of limits) await consumeRateLimit(db, { ...limit, windowMs: HOUR_MS }, now);

  await db
    .insert(crashReports)
    .values({ ...body, occurredAt: new Date(body.occurredAt), receivedAt: now })
    .onConflictDoNothing();
}
