import type pg from 'pg';

/**
 * Records that `runnerId` is alive and frees the jobs of runners silent for a minute.
 * graphile-worker alone leaves the jobs of a killed process locked for four hours.
 */
export async function sendHeartbeat(pool: pg.Pool, runnerId: string): Promise<void> {
  await pool.query(
    `INSERT INTO job_runners (id) VALUES ($1)
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
    [runnerId],
  );
  await pool.query(`DELETE FROM job_runners WHERE heartbeat_at < now() - interval '1 minute'`);
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - interval '1 minute'
       AND locked_by NOT IN (SELECT id FROM job_runners)
     HAVING count(*) > 0`,
  );
}
