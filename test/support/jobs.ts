import { waitUntil } from './wait-until';

async function listJobIds(backend, condition) {
  const { rows } = await backend.admin.query(
    `SELECT id FROM graphile_worker.jobs WHERE ${condition}`,
  );
  return rows.map(({ id }) => id);
}

/** Resolves once every job that is due has run. */
export function waitForJobs(backend) {
  return waitUntil(
    async () =>
      (await listJobIds(backend, 'run_at <= now() AND attempts < max_attempts')).length === 0,
  );
}

/** Waits for a job to fail, calls `removeFault`, and reruns the failed jobs without their backoff. */
export async function retryFailedJobs(backend, removeFault) {
  const hasFailed = 'last_error IS NOT NULL AND locked_at IS NULL';
  await waitUntil(async () => (await listJobIds(backend, hasFailed)).length > 0);
  await removeFault();
  await backend.admin.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [
    await listJobIds(backend, hasFailed),
  ]);
}
