import { SECOND_MS } from '@vos/domain/values/duration';
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type pg from 'pg';
import type { Context } from '../context';
import { createPool } from '../db/database';
import type { Feature } from '../feature';
import { getDirectDatabaseUrl } from '../settings';
import { sendHeartbeat } from './heartbeat';

const GENERAL_WORKER_COUNT = 8;
const BULK_WORKER_COUNT = 3;
// Each of the two worker pools holds one connection for LISTEN.
const CONNECTION_COUNT = 4;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

async function startWorkerPool({ logger }: Context, pgPool: pg.Pool, options: RunnerOptions) {
  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let runningJobCount = 0;

  events.on('job:start', () => (runningJobCount += 1));
  events.on('job:complete', () => (runningJobCount -= 1));
  events.on('pool:create', ({ workerPool }) => {
    heartbeatTimer = setInterval(() => {
      sendHeartbeat(pgPool, { id: workerPool.id, isIdle: runningJobCount === 0 }).catch(
        (error: unknown) => logger.warn({ err: error }, 'job heartbeat failed'),
      );
    }, HEARTBEAT_INTERVAL_MS);
  });
  events.on('job:error', ({ job, error }) => {
    logger.warn({ err: error, task: job.task_identifier, attempt: job.attempts }, 'job failed');
  });

  const runner = await run({
    ...options,
    pgPool,
    events,
    noHandleSignals: true,
    // Its own log lines quote error messages, which may hold personal data.
    logger: new Logger(() => () => undefined),
  });

  return async function stopWorkerPool(): Promise<void> {
    await runner.stop();
    clearInterval(heartbeatTimer);
  };
}

/**
 * Runs the features' jobs and schedules, and returns a function that stops after the running jobs.
 * The tasks in `bulkTaskNames` get workers of their own, so that their backlog delays no other job.
 */
export async function startJobRunner(
  context: Context,
  features: Feature[],
  bulkTaskNames: string[],
) {
  const pgPool = createPool(getDirectDatabaseUrl(context.settings), { max: CONNECTION_COUNT });
  const tasks = features.flatMap((feature) => Object.entries(feature.createTasks?.(context) ?? {}));

  const stopGeneralWorkers = await startWorkerPool(context, pgPool, {
    concurrency: GENERAL_WORKER_COUNT,
    taskList: Object.fromEntries(tasks.filter(([name]) => !bulkTaskNames.includes(name))),
    parsedCronItems: parseCronItems(features.flatMap((feature) => feature.schedules ?? [])),
  });
  const stopBulkWorkers = await startWorkerPool(context, pgPool, {
    concurrency: BULK_WORKER_COUNT,
    taskList: Object.fromEntries(tasks.filter(([name]) => bulkTaskNames.includes(name))),
    parsedCronItems: [],
  });

  return async function stopJobRunner(): Promise<void> {
    await Promise.all([stopGeneralWorkers(), stopBulkWorkers()]);
    // graphile-worker 0.17 does not await the query that ends a job, and `end` drops queued queries.
    await Promise.allSettled([pgPool.query('SELECT 1')]);
    await pgPool.end();
  };
}
