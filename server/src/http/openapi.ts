import swagger from '@fastify/swagger';
import { contract } from '@vos/domain/contract';
import { errors } from '@vos/domain/errors';
import type { Endpoint } from '@vos/domain/http/endpoint';
import { Problem } from '@vos/domain/http/problem';
import { maker } from '@vos/domain/maker';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { buildRouteSchema, getSuccessStatus } from './route-schema';
import { PROBLEM_MEDIA_TYPE } from './send-problem';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  const {
    summary,
    access = 'customer',
    consumes,
    produces,
    response = { type: 'null' },
  } = endpoint;
  const refusals = (endpoint.errors ?? []).map((code) => `\`${code}\` (${errors[code].status})`);
  const success = produces ? { content: { [produces]: { schema: BINARY_SCHEMA } } } : response;
  return {
    ...buildRouteSchema(endpoint),
    ...(consumes && { consumes, body: BINARY_SCHEMA }),
    summary,
    security: access === 'public' ? [] : [{ [access]: [] }],
    response: {
      [getSuccessStatus(endpoint)]: { description: 'Success', ...success },
      default: {
        description: ['A common error', ...refusals].join(', '),
        content: { [PROBLEM_MEDIA_TYPE]: { schema: Problem } },
      },
    },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  const endpoints: Partial<Record<string, Endpoint>> = contract;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${maker.name.en} customer API`, version: '1' },
      components: {
        securitySchemes: {
          customer: { type: 'http', scheme: 'bearer', description: 'A session token' },
          staff: { type: 'http', scheme: 'bearer', description: 'The STAFF_API_KEY setting' },
        },
      },
    },
    transform: ({ url, route }) => {
      const endpoint = endpoints[`${String(route.method)} ${url}`];
      return { url, schema: endpoint ? describeEndpoint(endpoint) : { hide: true } };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
