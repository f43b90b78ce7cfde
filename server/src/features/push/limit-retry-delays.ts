import { sql } from 'drizzle-orm';
import type { Context } from '../../context';

/** graphile-worker's backoff grows to hours, but pushes must resume soon after a provider's outage. */
export async function limitRetryDelays({ db }: Context): Promise<void> {
  const latestRetry = sql`now() + interval '2 minutes'`;
  await db.execute(sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => ${latestRetry})
    FROM graphile_worker.jobs
    WHERE task_identifier IN ('send_urgent_push', 'send_push_batch') AND run_at > ${latestRetry}
  `);
}
