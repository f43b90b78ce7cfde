import { createServices } from './adapters/create-services';
import { senders } from './adapters/senders';
import { ConfigurationError, readSettings } from './settings';
import { startServer } from './start-server';

try {
  const server = await startServer(readSettings(process.env), createServices(process.env, senders));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exit(1);
}
