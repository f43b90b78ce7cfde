import type { FastifyInstance } from 'fastify';
import { attributeToSetting, checkDeployment } from './check-deployment';
import type { Context } from './context';
import { createDatabase, createRequestPool } from './db/database';
import { features } from './features';
import { createAuthenticator } from './features/auth/create-authenticator';
import { buildApp } from './http/build-app';
import { closeApp } from './http/close-app';
import { createRouter } from './http/create-router';
import { registerMetrics } from './http/metrics';
import { startMetricsServer } from './http/start-metrics-server';
import { startJobRunner } from './jobs/start-job-runner';
import { startChangeListener } from './live/change-listener';
import { registerLiveRoute } from './live/live-route';
import { SocketRegistry } from './live/socket-registry';
import { createLogger } from './logger';
import type { Services } from './services';
import { getDirectDatabaseUrl, type Settings } from './settings';

interface RunningServer {
  url: string;
  /** Undefined unless METRICS_PORT is set. */
  metricsUrl: string | undefined;
  app: FastifyInstance;
  context: Context;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  stop(): Promise<void>;
}

async function serveMetrics(app: FastifyInstance, { db, settings }: Context) {
  const { METRICS_HOST: host, METRICS_PORT: port } = settings;
  if (port === undefined) return undefined;
  const registry = registerMetrics(app, db.$client);
  const server = await attributeToSetting('METRICS_HOST or METRICS_PORT', () =>
    startMetricsServer(registry, { host, port }),
  );
  app.addHook('onClose', server.stop);
  return server.url;
}

export async function startServer(settings: Settings, services: Services): Promise<RunningServer> {
  await checkDeployment(settings);

  const logger = createLogger(settings.LOG_LEVEL, services.logDestination);
  const pool = createRequestPool(settings);
  const context: Context = { ...services, settings, logger, db: createDatabase(pool) };
  const authenticator = createAuthenticator(context.db);
  const sockets = new SocketRegistry(authenticator);

  const app = await buildApp(context);
  const metricsUrl = await serveMetrics(app, context);
  registerLiveRoute(app, sockets, (token) =>
    authenticator.authenticateToken(token, services.clock.now()),
  );
  const router = createRouter(app, context, authenticator);
  for (const feature of features) feature.registerRoutes?.(router, context);
  await app.ready();

  const url = await attributeToSetting('HOST or PORT', () =>
    app.listen({ host: settings.HOST, port: settings.PORT }),
  );
  const directDatabaseUrl = getDirectDatabaseUrl(settings);
  const stopChangeListener = await startChangeListener(directDatabaseUrl, sockets, logger);
  const stopJobRunner = await startJobRunner(context, features);

  return {
    url,
    metricsUrl,
    app,
    context,
    async stop() {
      await Promise.all([
        closeApp(app, settings.STOP_TIMEOUT_MS),
        stopChangeListener(),
        stopJobRunner(),
      ]);
      await pool.end();
      logger.info('server stopped');
    },
  };
}
