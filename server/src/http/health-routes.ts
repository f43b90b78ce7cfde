import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { ApiError } from './api-error';

export const LIVENESS_PATH = '/health/live';

export function registerHealthRoutes(app: FastifyInstance, pool: pg.Pool): void {
  // Probes arrive every few seconds, so they stay out of the request log.
  const options = { logLevel: 'silent' } as const;

  app.get(LIVENESS_PATH, options, () => ({ status: 'ok' }));

  app.get('/health/ready', options, async () => {
    try {
      await pool.query('SELECT 1');
    } catch {
      throw new ApiError('SERVICE_UNAVAILABLE');
    }
    return { status: 'ok' };
  });
}
