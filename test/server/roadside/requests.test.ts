import { LIVE_STATUSES } from '@vos/domain/roadside/requests';
import {
  buildRoadsideBody,
  createRoadsideRequest,
  listRoadsideRows,
  NEAR_LONAVALA,
  updateRoadsideRequest,
} from '../../support/builders/roadside';
import { createOwnedVehicle } from '../../support/builders/vehicles';
import { signInCustomer } from '../../support/customers';
import { setUpBackend } from '../../support/set-up-backend';

const NO_POSITION = { lat: undefined, lng: undefined };
const SAME_KEY = { 'idempotency-key': 'key-1' };

const backend = setUpBackend();
let customer;
let vehicle;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  vehicle = await createOwnedVehicle(backend, customer);
});

function requestHelp(fields, headers) {
  return customer.post('/roadside-requests', buildRoadsideBody(vehicle, fields), headers);
}

async function createRequestInStatus(status) {
  const request = await createRoadsideRequest(customer, vehicle);
  await updateRoadsideRequest(backend, request, { status });
  return request;
}

describe('requesting help', () => {
  test('a request starts OPEN at the given position', async () => {
    expect(await requestHelp({ accuracyMetres: 12.5 })).toMatchObject({
      status: 201,
      body: {
        status: 'OPEN',
        issue: 'FLAT_TYRE',
        regNo: vehicle.reg_no,
        ...NEAR_LONAVALA,
        accuracyMetres: 12.5,
        isApproximate: false,
      },
    });
  });

  test('a landmark alone is enough, and is kept as typed', async () => {
    const landmark = `शर्मा ढाबा, किमी ४२ <b>'; --`;

    const { body } = await requestHelp({ ...NO_POSITION, landmark: ` ${landmark} ` });

    expect(body).toMatchObject({ lat: null, lng: null, landmark });
  });

  test.each([undefined, null, '', ' \u200B '])(
    'no position and the landmark %j is refused',
    async (landmark) => {
      expect(await requestHelp({ ...NO_POSITION, landmark })).toMatchObject({
        status: 422,
        body: { code: 'ROADSIDE_LOCATION_MISSING' },
      });
    },
  );

  test.each([
    ['half a position', { lng: null }],
    ['a latitude of 91', { lat: 91 }],
    ['a negative accuracy', { accuracyMetres: -1 }],
    ['an unknown issue', { issue: 'BORED' }],
    ['a landmark of 201 characters', { landmark: 'x'.repeat(201) }],
    ['a NUL byte', { landmark: 'toll\u0000' }],
  ])('%s is refused', async (_description, fields) => {
    expect((await requestHelp(fields)).status).toBe(400);
  });

  test('an expired token creates nothing', async () => {
    await backend.admin.query(
      `UPDATE sessions SET expires_at = now() - interval '1 day' WHERE user_id = $1`,
      [customer.id],
    );

    expect((await requestHelp()).status).toBe(401);
    expect(await listRoadsideRows(backend, vehicle)).toEqual([]);
  });
});

describe('one live request per vehicle', () => {
  test.each(LIVE_STATUSES)(
    '%s blocks a second request, and the refusal names it',
    async (status) => {
      const request = await createRequestInStatus(status);

      expect(await requestHelp()).toMatchObject({
        status: 409,
        body: { code: 'ROADSIDE_REQUEST_EXISTS', existingId: request.id },
      });
    },
  );

  test.each(['RESOLVED', 'CANCELLED'])('%s allows a new request', async (status) => {
    await createRequestInStatus(status);

    expect((await requestHelp()).status).toBe(201);
  });

  test("a request does not block the owner's other vehicle", async () => {
    await createRoadsideRequest(customer, await createOwnedVehicle(backend, customer));

    expect((await requestHelp()).status).toBe(201);
  });

  test('20 requests at once create one, and the other 19 are led to it', async () => {
    const responses = await Promise.all(Array.from({ length: 20 }, () => requestHelp()));

    const rows = await listRoadsideRows(backend, vehicle);
    expect(rows).toHaveLength(1);
    expect(responses.filter(({ body }) => body.existingId === rows[0].id)).toHaveLength(19);
  });
});

describe('idempotency', () => {
  test('20 replays at once all return the one request', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => requestHelp({}, SAME_KEY)),
    );

    const rows = await listRoadsideRows(backend, vehicle);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(20).fill(rows[0].id));
  });

  test('a late replay does not reopen a cancelled request', async () => {
    const { body: request } = await requestHelp({}, SAME_KEY);
    await customer.post(`/roadside-requests/${request.id}/cancel`);

    expect((await requestHelp({}, SAME_KEY)).body).toMatchObject({
      id: request.id,
      status: 'CANCELLED',
    });
  });

  test("another customer's key replays nothing", async () => {
    const otherCustomer = await signInCustomer(backend);
    const otherVehicle = await createOwnedVehicle(backend, otherCustomer);
    await otherCustomer.post('/roadside-requests', buildRoadsideBody(otherVehicle), SAME_KEY);

    expect((await requestHelp({}, SAME_KEY)).body.vehicleId).toBe(vehicle.id);
  });
});

describe('cancelling', () => {
  test.each([...LIVE_STATUSES, 'CANCELLED'])(
    'a request that is %s ends CANCELLED',
    async (status) => {
      const request = await createRequestInStatus(status);

      const { body } = await customer.post(`/roadside-requests/${request.id}/cancel`);

      expect(body).toMatchObject({ status: 'CANCELLED', closedAt: expect.any(String) });
    },
  );

  test('a resolved request cannot be cancelled', async () => {
    const request = await createRequestInStatus('RESOLVED');

    const { body } = await customer.post(`/roadside-requests/${request.id}/cancel`);

    expect(body.code).toBe('ROADSIDE_REQUEST_RESOLVED');
  });

  test("another customer's attempt leaves the request live", async () => {
    const request = await createRoadsideRequest(customer, vehicle);

    await (await signInCustomer(backend)).post(`/roadside-requests/${request.id}/cancel`);

    expect(await listRoadsideRows(backend, vehicle)).toMatchObject([{ status: 'OPEN' }]);
  });
});

test('Home lists live requests only', async () => {
  await createRequestInStatus('RESOLVED');
  const request = await createRoadsideRequest(customer, vehicle);

  expect((await customer.get('/home')).body.roadsideRequests).toEqual([request]);
});
