import type pg from 'pg';

interface Runner {
  id: string;
  runningJobIds: string[];
}

/**
 * Records that `runner` is alive, and frees jobs that graphile-worker would leave locked for four
 * hours: those of a killed process, and those that ended while the database was unreachable.
 * Unlocking is per runner, so in the second case a job still running may run twice.
 */
export async function sendHeartbeat(pool: pg.Pool, runner: Runner): Promise<void> {
  await pool.query(
    `INSERT INTO job_runners (id) VALUES ($1)
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
    [runner.id],
  );
  await pool.query(`DELETE FROM job_runners WHERE heartbeat_at < now() - interval '1 minute'`);
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - interval '1 minute'
       AND (locked_by NOT IN (SELECT id FROM job_runners) OR (locked_by = $1 AND id <> ALL ($2)))
     HAVING count(*) > 0`,
    [runner.id, runner.runningJobIds],
  );
}
