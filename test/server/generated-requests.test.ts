import { contract } from '@vos/domain/contract';
import fc from 'fast-check';
import { createApiClient } from '../support/api-client';
import { signInCustomer } from '../support/customers';
import { buildArbitrary } from '../support/schema-arbitraries';
import { setUpBackend } from '../support/set-up-backend';
import { routeCases } from './route-cases';

const REQUEST_COUNT = 40;

const backend = setUpBackend();

function encodeValue(value = '') {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
}

function buildPath(pattern, { params, query }) {
  const search = Object.entries(query ?? {}).map(
    ([key, value]) => `${encodeValue(key)}=${encodeValue(value)}`,
  );
  return `${pattern.replace(/:(\w+)/g, (_, key) => encodeValue(params?.[key]))}?${search.slice(0, 20).join('&')}`;
}

/** A signed-in client, and the parts of a request that the route accepts from it. */
async function arrangeRoute(name) {
  const customer = await signInCustomer(backend);
  const { path = '', body, headers } = (await routeCases[name]?.(backend, customer)) ?? {};
  const url = new URL(path, backend.url);
  const params = new RegExp(name.split(' ')[1].replace(/:(\w+)/g, '(?<$1>[^/]+)')).exec(
    url.pathname,
  )?.groups;
  const client =
    contract[name].access === 'staff'
      ? createApiClient(backend.url, backend.settings.STAFF_API_KEY)
      : customer;
  return {
    client,
    example: { params, query: Object.fromEntries(url.searchParams), body, headers },
  };
}

function generateRequest(endpoint, example, seed) {
  const parts = ['params', 'query', 'body']
    .filter((part) => endpoint[part])
    .map((part) => [part, buildArbitrary(endpoint[part], example[part])]);
  if (endpoint.consumes)
    parts.push(['body', fc.oneof(fc.constant(example.body), fc.uint8Array().map(Buffer.from))]);
  return fc.sample(fc.record(Object.fromEntries(parts)), { seed, numRuns: 1 })[0];
}

test.each(Object.keys(contract))(
  '%s answers generated requests without a server error',
  async (name) => {
    const [method, pattern] = name.split(' ');
    const failures = [];
    let { client, example } = await arrangeRoute(name);

    for (const seed of fc.sample(fc.noBias(fc.integer()), REQUEST_COUNT)) {
      const request = generateRequest(contract[name], example, seed);
      const { status } = await client.sendRequest(
        method,
        buildPath(pattern, request),
        request.body,
        example.headers,
      );
      if (status >= 500) failures.push({ status, request });
      // An accepted write uses up its records. A route with nothing to vary needs no more.
      if (status < 300 && method !== 'GET') {
        if (!contract[name].body && !contract[name].consumes) continue;
        ({ client, example } = await arrangeRoute(name));
      }
    }

    expect(failures).toEqual([]);
  },
);
