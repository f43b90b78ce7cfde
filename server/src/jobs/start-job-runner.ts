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
import { handleOutageRejections } from './handle-outage-rejections';
import { sendHeartbeat } from './heartbeat';

const GENERAL_WORKER_COUNT = 8;
const DEDICATED_WORKER_COUNT = 3;
const QUERY_CONNECTION_COUNT = 2;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;

async function startWorkerPool({ logger }: Context, pgPool: pg.Pool, options: RunnerOptions) {
  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const runningJobIds = new Set<string>();

  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  events.on('pool:create', ({ workerPool }) => {
    heartbeatTimer = setInterval(() => {
      sendHeartbeat(pgPool, { id: workerPool.id, runningJobIds: [...runningJobIds] }).catch(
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

/** Runs the features' jobs and schedules, and returns a function that stops after the running jobs. */
export async function startJobRunner(context: Context, features: Feature[]) {
  const tasks = features.flatMap((feature) => Object.entries(feature.createTasks?.(context) ?? {}));
  const dedicatedTaskGroups = features.flatMap((feature) => feature.dedicatedTaskGroups ?? []);
  const dedicatedNames = dedicatedTaskGroups.flat();
  const workerPools: RunnerOptions[] = [
    {
      concurrency: GENERAL_WORKER_COUNT,
      taskList: Object.fromEntries(tasks.filter(([name]) => !dedicatedNames.includes(name))),
      parsedCronItems: parseCronItems(features.flatMap((feature) => feature.schedules ?? [])),
    },
    ...dedicatedTaskGroups.map((group) => ({
      concurrency: DEDICATED_WORKER_COUNT,
      taskList: Object.fromEntries(tasks.filter(([name]) => group.includes(name))),
      parsedCronItems: [],
    })),
  ];

  // Each worker pool holds one connection for LISTEN.
  const pgPool = createPool(getDirectDatabaseUrl(context.settings), {
    max: workerPools.length + QUERY_CONNECTION_COUNT,
  });
  const uninstallRejectionHandler = handleOutageRejections(context.logger);
  const stopFunctions: (() => Promise<void>)[] = [];
  for (const options of workerPools)
    stopFunctions.push(await startWorkerPool(context, pgPool, options));

  return async function stopJobRunner(): Promise<void> {
    await Promise.all(stopFunctions.map((stopWorkerPool) => stopWorkerPool()));
    // Waits behind the unawaited queries that end jobs, which `end` would drop from the pool's queue.
    await Promise.allSettled([pgPool.query('SELECT 1')]);
    await pgPool.end();
    uninstallRejectionHandler();
  };
}
