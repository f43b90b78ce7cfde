import type { Logger } from 'pino';
import { createServices } from './adapters/create-services';
import { senders } from './adapters/senders';
import { isDatabaseUnavailable } from './db/errors';
import { ConfigurationError, readSettings } from './settings';
import { startServer } from './start-server';

/** graphile-worker 0.17 does not await the query that ends a job, so an outage rejects unhandled. */
function handleOutageRejections(logger: Logger): void {
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseUnavailable(error)) throw error;
    logger.warn({ err: error }, 'background query failed');
  });
}

// The listeners stay in place, because Ctrl+C under `npm start` delivers SIGINT twice.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

try {
  const server = await startServer(readSettings(process.env), createServices(process.env, senders));
  handleOutageRejections(server.context.logger);
  await stopSignal;
  await server.stop();
  process.exit(0);
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exit(1);
}
