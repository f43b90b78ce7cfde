import { SERVER_TIME_HEADER } from '@vos/domain/http/headers';
import { MINUTE_MS } from '@vos/domain/values/duration';
import { MAX_JSON_BODY_BYTES } from '@vos/domain/values/limits';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { ApiError } from './api-error';
import { registerHealthRoutes } from './health-routes';
import { registerJsonParser } from './json-parser';
import { registerLoadShedding } from './load-shedding';
import { registerOpenApi } from './openapi';
import { sendProblem } from './send-problem';
import { createValidatorCompiler } from './validation';

// Allows a 2 MiB upload at 32 kbit/s. REQUEST_IDLE_TIMEOUT_MS ends a stalled request much earlier.
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Builds the Fastify instance with what all routes share. It neither listens nor knows a feature. */
export async function buildApp({ logger, clock, db, settings }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: settings.REQUEST_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    frameworkErrors: sendProblem,
  });

  registerJsonParser(app);
  app.setValidatorCompiler(createValidatorCompiler());
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(new ApiError('NOT_FOUND'), request, reply),
  );

  app.addHook('onSend', (request, reply, _payload, done) => {
    reply
      .headers(SECURITY_HEADERS)
      .header('x-request-id', request.id)
      .header(SERVER_TIME_HEADER, clock.now().getTime());
    done();
  });

  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, never the URL, whose query may hold a position.
    const route = request.routeOptions.url;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method: request.method, route, status: reply.statusCode, durationMs },
      'request',
    );
    done();
  });

  registerLoadShedding(app, db.$client, settings.MAX_QUEUED_QUERIES);
  await registerOpenApi(app);
  registerHealthRoutes(app, db.$client);
  return app;
}
