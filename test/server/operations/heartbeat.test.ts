import { sendHeartbeat } from '@vos/server/jobs/heartbeat';
import { randomUUID } from 'node:crypto';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();

/** A job that a runner locked two minutes ago. That runner's last heartbeat is `heartbeatAge` old. */
async function createLockedJob(heartbeatAge) {
  const runnerId = randomUUID();
  await backend.admin.query('INSERT INTO job_runners VALUES ($1, now() - $2::interval)', [
    runnerId,
    heartbeatAge,
  ]);
  await backend.admin.query(`SELECT graphile_worker.add_job('unhandled', job_key => $1)`, [
    runnerId,
  ]);
  const { rows } = await backend.admin.query(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = $1, locked_at = now() - interval '2 minutes'
     WHERE key = $1
     RETURNING id`,
    [runnerId],
  );
  return { runnerId, jobId: rows[0].id };
}

async function hasLockedJob(runnerId) {
  const jobs = await backend.admin.query('SELECT FROM graphile_worker.jobs WHERE locked_by = $1', [
    runnerId,
  ]);
  return jobs.rowCount > 0;
}

test('the job of a runner silent for over a minute is unlocked', async () => {
  const { runnerId } = await createLockedJob('61 seconds');

  await sendHeartbeat(backend.admin, { id: 'other', runningJobIds: [] });

  expect(await hasLockedJob(runnerId)).toBe(false);
});

test('the long job of a live runner stays locked', async () => {
  const { runnerId, jobId } = await createLockedJob('15 seconds');

  await sendHeartbeat(backend.admin, { id: 'other', runningJobIds: [] });
  await sendHeartbeat(backend.admin, { id: runnerId, runningJobIds: [jobId] });

  expect(await hasLockedJob(runnerId)).toBe(true);
});

test('a runner unlocks a job whose end it could not record', async () => {
  const { runnerId } = await createLockedJob('15 seconds');

  await sendHeartbeat(backend.admin, { id: runnerId, runningJobIds: [] });

  expect(await hasLockedJob(runnerId)).toBe(false);
});
