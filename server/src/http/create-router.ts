import { contract, type QueryOf, type RouteName } from '@vos/domain/contract';
import type { Endpoint } from '@vos/domain/http/endpoint';
import { IDEMPOTENCY_KEY_HEADER } from '@vos/domain/http/headers';
import { splitRouteName } from '@vos/domain/http/route-name';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { Context } from '../context';
import { requireFound } from './api-error';
import type { Authenticator, Selector, Session } from './authenticator';
import { normalizeClientAddress } from './client-address';
import { readBearerToken, verifyStaffKey } from './credentials';
import { buildRouteSchema, getSuccessStatus } from './route-schema';
import type { FileResponse, RouteRequest, Router } from './router';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

type RouteHooks = Pick<RouteOptions, 'onRequest' | 'handler'>;

function registerRoute(app: FastifyInstance, name: RouteName, hooks: RouteHooks): void {
  const endpoint: Endpoint = contract[name];
  const { method, path } = splitRouteName(name);

  // Each route has its own scope, so that a raw-body parser applies to no other.
  app.register((scope, _options, done) => {
    if (endpoint.consumes) {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, resolve) =>
        resolve(null, body),
      );
    }
    scope.route({
      method,
      url: path,
      schema: buildRouteSchema(endpoint),
      bodyLimit: endpoint.maxBodyBytes,
      ...hooks,
    });
    done();
  });
}

/** Fastify has validated each part against the contract by now, which the cast relies on. */
function toRouteRequest<Name extends RouteName>(request: FastifyRequest, now: Date) {
  return {
    params: request.params,
    query: request.query,
    headers: request.headers,
    body: request.body,
    idempotencyKey: request.headers[IDEMPOTENCY_KEY_HEADER],
    clientAddress: normalizeClientAddress(request.ip),
    now,
    ...request.session,
  } as unknown as RouteRequest<Name>;
}

export function createRouter(
  app: FastifyInstance,
  { clock, settings }: Context,
  authenticator: Authenticator,
): Router {
  app.decorateRequest('session', null);

  function registerRead<Row>(
    name: RouteName,
    select: Selector<Row>,
    toPayload: (row: Row, reply: FastifyReply, now: Date) => unknown,
  ): void {
    const read = authenticator.prepareRead(name, select);
    registerRoute(app, name, {
      // A missing token is refused before validation, as on every other route.
      onRequest(request, _reply, done) {
        readBearerToken(request);
        done();
      },
      async handler(request, reply) {
        const now = clock.now();
        const placeholders = Object.assign({}, request.query, request.params);
        return toPayload(await read(readBearerToken(request), now, placeholders), reply, now);
      },
    });
  }

  return {
    addRoute(name, handle) {
      const endpoint: Endpoint = contract[name];
      const staffKey = endpoint.access === 'staff' ? settings.STAFF_API_KEY : undefined;
      if (endpoint.access === 'staff' && !staffKey) return;

      registerRoute(app, name, {
        // Runs before the body is read.
        async onRequest(request) {
          if (endpoint.access === 'public') return;
          const token = readBearerToken(request);
          if (staffKey) verifyStaffKey(token, staffKey);
          else request.session = await authenticator.authenticateToken(token, clock.now());
        },
        async handler(request, reply) {
          const result = await handle(toRouteRequest(request, clock.now()));
          reply.code(getSuccessStatus(endpoint));
          if (!endpoint.produces) return reply.send(endpoint.response ? result : undefined);

          const { fileName, content } = result as FileResponse;
          reply.header('content-disposition', `inline; filename="${encodeURIComponent(fileName)}"`);
          return reply.type(endpoint.produces).send(content);
        },
      });
    },

    addRead(name, select, toResponse) {
      registerRead(name, select, (row, { request }, now) =>
        toResponse(row, { query: request.query as QueryOf<typeof name>, now }),
      );
    },

    addDirectRead(name, select) {
      registerRead(
        name,
        (userId) => sql<string | null>`${select(userId)}::text`,
        (json, reply) => {
          reply.type('application/json; charset=utf-8');
          return requireFound(json);
        },
      );
    },
  };
}
