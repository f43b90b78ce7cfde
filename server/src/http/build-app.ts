import { SERVER_TIME_HEADER } from '@vos/domain/http/headers';
import { MAX_JSON_BODY_BYTES } from '@vos/domain/values/limits';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { ApiError } from './api-error';
import { registerOpenApi } from './openapi';
import { sendProblem } from './send-problem';
import { createValidatorCompiler } from './validation';

/** Builds the Fastify instance with what all routes share. It neither listens nor knows a feature. */
export async function buildApp({ logger, clock }: Context): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: sendProblem,
  });

  app.setValidatorCompiler(createValidatorCompiler());
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(new ApiError('NOT_FOUND'), request, reply),
  );

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().getTime()).header('cache-control', 'no-store');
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

  await registerOpenApi(app);
  return app;
}
