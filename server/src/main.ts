import { createServices } from './adapters/create-services';
import { senders } from './adapters/senders';
import { ConfigurationError, readSettings } from './settings';
import { startServer } from './start-server';

// The listeners stay in place, because Ctrl+C under `npm start` delivers SIGINT twice.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

try {
  const server = await startServer(readSettings(process.env), createServices(process.env, senders));
  await stopSignal;
  await server.stop();
  process.exit(0);
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exit(1);
}
