import { Type } from '@sinclair/typebox';
import type { Endpoint } from '@vos/domain/http/endpoint';
import { IDEMPOTENCY_KEY_HEADER } from '@vos/domain/http/headers';
import type { FastifySchema } from 'fastify';

const IdempotencyHeaders = Type.Object({
  [IDEMPOTENCY_KEY_HEADER]: Type.Optional(Type.String({ pattern: '^[!-~]{1,128}$' })),
});

export function getSuccessStatus(endpoint: Endpoint): number {
  return endpoint.status ?? ((endpoint.response ?? endpoint.produces) ? 200 : 204);
}

/** The schemas by which Fastify validates the request and filters the response. */
export function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  const { params, query, body, response } = endpoint;
  const headers = endpoint.idempotent ? IdempotencyHeaders : endpoint.headers;
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    ...(response && { response: { [getSuccessStatus(endpoint)]: response } }),
  };
}
