import { contract } from '@vos/domain/contract';
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createApiClient } from '../support/api-client';
import { signInCustomer } from '../support/customers';
import { setUpBackend } from '../support/set-up-backend';
import { routeCases } from './route-cases';

const PUBLIC_ROUTES = [
  'GET /app-config',
  'POST /auth/code',
  'POST /auth/session',
  'POST /crash-reports',
];
const ROUTES_OUTSIDE_CONTRACT = ['GET /openapi.json', 'GET /health/live', 'GET /health/ready'];

const routesByServer = new Map();
function recordRoutes({ fastify }) {
  const routes = [];
  routesByServer.set(fastify.server, routes);
  fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
}
beforeAll(() => subscribe('fastify.initialization', recordRoutes));
afterAll(() => void unsubscribe('fastify.initialization', recordRoutes));

const backend = setUpBackend();

const protectedRoutes = Object.keys(contract).filter((name) => !PUBLIC_ROUTES.includes(name));
const routesWithIds = protectedRoutes.filter((name) => {
  const { access, params, query, body } = contract[name];
  return (
    access !== 'staff' &&
    (name.includes(':') || JSON.stringify([params, query, body]).includes('"uuid"'))
  );
});

function callWithToken(name, token) {
  const [method, path] = name.split(' ');
  return createApiClient(backend.url, token).sendRequest(
    method,
    path.replace(/:\w+/g, randomUUID()),
  );
}

test('the server serves no route that this file does not walk', () => {
  const servedRoutes = routesByServer.get(backend.server.app.server);
  const routes = servedRoutes.filter((name) => !ROUTES_OUTSIDE_CONTRACT.includes(name));

  expect(routes.sort()).toEqual(Object.keys(contract).sort());
});

test.each(protectedRoutes)('%s refuses a request with no token', async (name) => {
  expect(await callWithToken(name)).toMatchObject({
    status: 401,
    body: { code: 'UNAUTHENTICATED' },
  });
});

test.each(protectedRoutes)('%s refuses an unknown token', async (name) => {
  expect((await callWithToken(name, 'unknown-token')).status).toBe(401);
});

test.each(protectedRoutes)("%s refuses the other role's token", async (name) => {
  const token =
    contract[name].access === 'staff'
      ? (await signInCustomer(backend)).token
      : backend.settings.STAFF_API_KEY;

  expect((await callWithToken(name, token)).status).toBe(401);
});

test('every route that takes an id has a case', () => {
  expect(Object.keys(routeCases).sort()).toEqual(routesWithIds.toSorted());
});

test.each(routesWithIds)("%s hides the owner's ids from another customer", async (name) => {
  const [method] = name.split(' ');
  const owner = await signInCustomer(backend);
  const otherCustomer = await signInCustomer(backend);
  const { path, body, headers, isShared } = await routeCases[name](backend, owner);

  const otherResponse = await otherCustomer.sendRequest(method, path, body, headers);
  const ownerResponse = await owner.sendRequest(method, path, body, headers);

  expect(otherResponse.status).toBe(isShared ? ownerResponse.status : 404);
  expect(ownerResponse.status).toBeLessThan(300);
});
