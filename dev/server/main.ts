import { ConfigurationError, parseEnvironment, port } from '@vos/server/settings';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readDatabaseUrl } from '../database/prepare-database';
import { addDemoData } from '../demo/add-demo-data';
import { startDesk } from '../desk/start-desk';
import { startBackend } from './start-backend';
import { runPhoneMetro, startBrowserMetro } from './start-metro';

async function startDevelopment(app: string | undefined, deskPort: number): Promise<void> {
  const backend = await startBackend({
    FILES_DIR: fileURLToPath(new URL('../../.data/files', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: readDatabaseUrl(),
    HOST: app === 'phone' ? '0.0.0.0' : '127.0.0.1',
  });

  let stopping: Promise<void> | undefined;
  function stopDevelopment(): void {
    stopping ??= backend.stop().finally(() => process.exit());
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopDevelopment);

  await addDemoData(backend);
  const desk = await startDesk(
    backend,
    deskPort,
    app === 'browser' ? { metroUrl: await startBrowserMetro() } : undefined,
  );
  console.log(`Open the desk at ${desk.url}`);

  if (app === 'phone') {
    await runPhoneMetro({
      EXPO_PUBLIC_API_PORT: String(backend.settings.PORT),
      EXPO_PUBLIC_PAYMENTS_PORT: new URL(backend.payments.url).port,
    });
    stopDevelopment();
  }
}

function explainFailure(error: unknown, deskPort: number): unknown {
  if (error instanceof ConfigurationError) return error.message;
  const { code, port: takenPort } = error as { code?: string; port: number };
  if (code !== 'EADDRINUSE') return error;
  return `Port ${takenPort} is taken: stop the program that uses it, or set ${takenPort === deskPort ? 'DESK_PORT' : 'PORT'} to a free port.`;
}

const { values } = parseArgs({ options: { app: { type: 'string' } } });
const { DESK_PORT } = parseEnvironment(process.env, { DESK_PORT: port({ default: 4000 }) });

startDevelopment(values.app, DESK_PORT).catch((error: unknown) => {
  console.error(explainFailure(error, DESK_PORT));
  process.exit(1);
});
