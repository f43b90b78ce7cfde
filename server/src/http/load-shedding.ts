import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { ApiError } from './api-error';
import { LIVENESS_PATH } from './health-routes';

// A busy server must not be restarted, and a stranded owner must not be refused.
const EXEMPT_PATHS = [LIVENESS_PATH, '/roadside-requests'];

/**
 * Answers 503 at once while `maxQueuedQueries` queries wait for a connection. That queue grows
 * whether the bottleneck is this process or the database.
 */
export function registerLoadShedding(
  app: FastifyInstance,
  pool: pg.Pool,
  maxQueuedQueries: number,
): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const isAdmitted =
      pool.waitingCount < maxQueuedQueries || EXEMPT_PATHS.includes(request.routeOptions.url ?? '');
    done(isAdmitted ? undefined : new ApiError('SERVICE_UNAVAILABLE', { retryAfterSeconds: 1 }));
  });
}
