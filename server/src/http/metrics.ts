import { SECOND_MS } from '@vos/domain/values/duration';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

const JOB_DELAY_QUERY = `
  SELECT coalesce(extract(epoch FROM now() - min(run_at)), 0) AS value
  FROM graphile_worker.jobs
  WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts`;

const FAILED_JOB_QUERY = `
  SELECT count(*) AS value
  FROM graphile_worker.jobs
  WHERE last_error IS NOT NULL AND attempts < max_attempts`;

/** Resolves with NaN during a database outage, when the other metrics matter most. */
function queryValue(pool: pg.Pool, query: string): Promise<number> {
  return pool.query<{ value: string }>(query).then(
    ({ rows }) => Number(rows[0]?.value),
    () => NaN,
  );
}

/** A request costs one histogram observation; every gauge is read at scrape time. */
export function registerMetrics(app: FastifyInstance, pool: pg.Pool): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await readValue());
      },
    });
  }
  addGauge('live_sockets', 'Open WebSockets', () => app.websocketServer.clients.size);
  addGauge('database_connections', 'Open connections of the pool', () => pool.totalCount);
  addGauge('database_queued_queries', 'Queries waiting for a connection', () => pool.waitingCount);
  addGauge('job_delay_seconds', 'Age of the oldest due job', () =>
    queryValue(pool, JOB_DELAY_QUERY),
  );
  addGauge('jobs_retrying', 'Jobs that failed and will run again', () =>
    queryValue(pool, FAILED_JOB_QUERY),
  );

  return registry;
}
