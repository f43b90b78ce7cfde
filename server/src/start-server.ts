import { SECOND_MS } from '@vos/domain/values/duration';
import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import { createDatabase, createPool } from './db/database';
import { features } from './features';
import { createAuthenticator } from './features/auth/create-authenticator';
import { buildApp } from './http/build-app';
import { createRouter } from './http/create-router';
import { startJobRunner } from './jobs/start-job-runner';
import { startChangeListener } from './live/change-listener';
import { registerLiveRoute } from './live/live-route';
import { SocketRegistry } from './live/socket-registry';
import { createLogger } from './logger';
import type { Services } from './services';
import type { Settings } from './settings';

const STATEMENT_TIMEOUT_MS = 8 * SECOND_MS;

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, services: Services): Promise<RunningServer> {
  const logger = createLogger(settings.LOG_LEVEL, services.logDestination);
  const pool = createPool(settings.DATABASE_URL, {
    max: settings.DATABASE_POOL_SIZE,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  const context: Context = { ...services, settings, logger, db: createDatabase(pool) };
  const authenticator = createAuthenticator(context.db);
  const sockets = new SocketRegistry(authenticator);

  const app = await buildApp(context);
  await registerLiveRoute(app, sockets, (token) =>
    authenticator.authenticateToken(token, services.clock.now()),
  );
  const router = createRouter(app, context, authenticator);
  for (const feature of features) feature.registerRoutes?.(router, context);

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const stopChangeListener = await startChangeListener(settings.DATABASE_URL, sockets, logger);
  const stopJobRunner = await startJobRunner(context, features);

  return {
    url,
    app,
    context,
    async stop() {
      await Promise.all([app.close(), stopChangeListener(), stopJobRunner()]);
      await pool.end();
    },
  };
}
