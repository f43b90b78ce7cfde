import { SECOND_MS } from '@vos/domain/values/duration';
import { Logger, parseCronItems, run, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type { Context } from '../context';
import { createPool } from '../db/database';
import type { Feature } from '../feature';
import { sendHeartbeat } from './heartbeat';

const CONCURRENT_JOB_COUNT = 8;
const POOL_SIZE = 3;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

/** Runs the features' jobs and schedules, and returns a function that stops after the running jobs. */
export async function startJobRunner(context: Context, features: Feature[]) {
  const { settings, logger } = context;
  const pool = createPool(settings.DATABASE_URL, { max: POOL_SIZE });
  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: NodeJS.Timeout | undefined;

  events.on('pool:create', ({ workerPool }) => {
    heartbeatTimer = setInterval(() => {
      sendHeartbeat(pool, workerPool.id).catch((error: unknown) =>
        logger.warn({ err: error }, 'job heartbeat failed'),
      );
    }, HEARTBEAT_INTERVAL_MS);
  });
  events.on('job:error', ({ job, error }) => {
    logger.warn({ err: error, task: job.task_identifier, attempt: job.attempts }, 'job failed');
  });

  const runner = await run({
    pgPool: pool,
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // Its own log lines quote error messages, which may hold personal data.
    logger: new Logger(() => () => undefined),
    taskList: Object.fromEntries(
      features.flatMap((feature) => Object.entries(feature.createTasks?.(context) ?? {})),
    ),
    parsedCronItems: parseCronItems(features.flatMap((feature) => feature.schedules ?? [])),
  });

  return async function stopJobRunner(): Promise<void> {
    await runner.stop();
    clearInterval(heartbeatTimer);
    await pool.end();
  };
}
