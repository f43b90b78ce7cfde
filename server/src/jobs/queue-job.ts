import { sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';

/** Queues a job in the caller's transaction, so that a rollback queues nothing. */
export async function queueJob<Task extends keyof GraphileWorker.Tasks>(
  db: Queryable,
  task: Task,
  payload: GraphileWorker.Tasks[Task],
  { runAt }: { runAt?: Date } = {},
): Promise<void> {
  await db.execute(sql`
    SELECT graphile_worker.add_job(${task}, ${JSON.stringify(payload)}, run_at => ${runAt ?? null})
  `);
}
