import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/errors';

/**
 * graphile-worker 0.17 does not await the query that ends a job, so a database outage at that moment
 * would end the process. Any other unhandled rejection still does. Returns a function that uninstalls.
 */
export function handleOutageRejections(logger: Logger): () => void {
  function handleRejection(error: unknown): void {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.warn({ err: error }, 'background query failed');
  }

  process.on('unhandledRejection', handleRejection);
  return () => process.off('unhandledRejection', handleRejection);
}
