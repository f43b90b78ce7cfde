import { contract } from '@vos/domain/contract';
import { createApiClient } from '../../support/api-client';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const backend = setUpBackend();
let customer;

beforeEach(async () => {
  customer = await signInCustomer(backend);
});

test('an error is an RFC 9457 problem document with a code', async () => {
  const { headers, body } = await customer.get('/bookings/not-an-id');

  expect(headers.get('content-type')).toContain('application/problem+json');
  expect(body).toMatchObject({
    status: 400,
    code: 'INVALID_REQUEST',
    detail: expect.stringContaining('params/id'),
  });
});

test.each([
  ['a NUL byte', 'A\u0000B'],
  ['an unpaired surrogate', 'A\ud800'],
  ['101 characters', 'a'.repeat(101)],
  ['a number', 7],
  ['null', null],
])('a name that is %s gets 400', async (_, name) => {
  expect((await customer.patch('/me', { name })).status).toBe(400);
});

test('text is stored and returned as typed', async () => {
  const name = `<b>मीरा</b> 🚗 '; DROP TABLE users; --`;

  expect((await customer.patch('/me', { name })).body.name).toBe(name);
});

test('a field outside the contract is ignored', async () => {
  expect((await customer.patch('/me', { phone: '+919800000009' })).body.phone).toBe(customer.phone);
});

test('malformed JSON gets 400', async () => {
  expect(
    (await customer.patch('/me', Buffer.from('{"name":'), { 'content-type': 'application/json' }))
      .status,
  ).toBe(400);
});

test.each([
  ['DELETE', '/auth/session', 204],
  ['POST', '/bookings/link', 400],
  ['PATCH', '/me', 400],
])('%s %s with an empty JSON body gets %i', async (method, path, expectedStatus) => {
  const { status } = await customer.sendRequest(method, path, undefined, {
    'content-type': 'application/json',
  });

  expect(status).toBe(expectedStatus);
});

test('a JSON body over 64 KB gets 413', async () => {
  expect((await customer.patch('/me', { name: 'a'.repeat(65_536) })).status).toBe(413);
});

test("a response carries the server's time", async () => {
  backend.clock.freezeAt(1_800_000_000_000);

  expect((await customer.get('/app-config')).headers.get('server-time')).toBe('1800000000000');
});

test('the OpenAPI document describes every route of the contract', async () => {
  const { body } = await createApiClient(backend.url).get('/openapi.json');

  const describedRoutes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(describedRoutes.sort()).toEqual(Object.keys(contract).sort());
});
