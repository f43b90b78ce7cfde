import { contract } from '@vos/domain/contract';
import buildSerializer from 'fast-json-stringify';
import { deepStrictEqual } from 'node:assert';

const ROUTES = Object.entries(contract).map(([name, { response }]) => ({
  response,
  pattern: new RegExp(`^${name.replace(/:\w+/g, '[^/?]+')}(\\?|$)`),
}));

/** Throws if filtering `body` through the route's response schema would change it. */
export function assertOnlyContractFields(method, path, body) {
  const route = ROUTES.find(({ pattern }) => pattern.test(`${method} ${path}`));
  if (!route?.response) return;
  route.serialize ??= buildSerializer(route.response);
  deepStrictEqual(body, JSON.parse(route.serialize(body)));
}
