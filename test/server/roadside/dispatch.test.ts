import { createRoadsideRequest, updateRoadsideRequest } from '../../support/builders/roadside';
import { createOwnedVehicle } from '../../support/builders/vehicles';
import { signInCustomer, subscribeToPushes } from '../../support/customers';
import { waitForJobs } from '../../support/jobs';
import { openLiveSocket, waitForChange } from '../../support/live-socket';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const ASSIGNMENT = {
  status: 'ASSIGNED',
  responder_name: 'Sunil Pawar',
  responder_phone: '+919800000090',
  eta_min: 20,
};

const backend = setUpBackend();
let customer;
let request;

beforeEach(async () => {
  customer = await signInCustomer(backend);
  request = await createRoadsideRequest(customer, await createOwnedVehicle(backend, customer));
});

const updateRequest = (columns) => updateRoadsideRequest(backend, request, columns);
const getRequest = async () => (await customer.get(`/roadside-requests/${request.id}`)).body;

test('the owner sees the responder and the ETA', async () => {
  await updateRequest(ASSIGNMENT);

  expect(await getRequest()).toMatchObject({
    status: 'ASSIGNED',
    responderName: 'Sunil Pawar',
    responderPhone: '+919800000090',
    etaMin: 20,
    etaSetAt: expect.any(String),
  });
});

test('moving back to OPEN clears the responder and the ETA', async () => {
  await updateRequest(ASSIGNMENT);

  await updateRequest({ status: 'OPEN' });

  expect(await getRequest()).toEqual(request);
});

describe('an ETA that was set earlier', () => {
  const etaSetAt = '2020-01-01T10:00:00.000Z';

  beforeEach(async () => {
    await updateRequest(ASSIGNMENT);
    await backend.admin.query('UPDATE roadside_requests SET eta_set_at = $2 WHERE id = $1', [
      request.id,
      etaSetAt,
    ]);
  });

  test('restarts when the same value is written again', async () => {
    await updateRequest({ eta_min: 20 });

    expect(Date.parse((await getRequest()).etaSetAt)).toBeGreaterThan(Date.parse(etaSetAt));
  });

  test('keeps counting through a change of status', async () => {
    await updateRequest({ status: 'EN_ROUTE' });

    expect((await getRequest()).etaSetAt).toBe(etaSetAt);
  });
});

test.each(['RESOLVED', 'CANCELLED'])('%s is final', async (status) => {
  await updateRequest({ status });

  await expect(updateRequest({ status: 'EN_ROUTE' })).rejects.toThrow(
    `is ${status}, which is final`,
  );
});

test.each([-1, 1441])('an ETA of %i minutes is refused', async (minutes) => {
  await expect(updateRequest({ eta_min: minutes })).rejects.toThrow(
    'eta_min is between 0 and 1440',
  );
});

test.each(['lat', 'landmark', 'user_id', 'eta_set_at'])(
  'staff may not write %s',
  async (column) => {
    await expect(updateRequest({ [column]: null })).rejects.toThrow('permission denied');
  },
);

test.each([
  ['ASSIGNED', 'Responder assigned'],
  ['EN_ROUTE', 'Help is on the way'],
  ['RESOLVED', 'Roadside request resolved'],
  ['CANCELLED', 'Roadside request cancelled'],
])('%s, written twice, is one high-priority push', async (status, title) => {
  const listPushes = await subscribeToPushes(backend, customer);

  await updateRequest({ status });
  await updateRequest({ status });
  await waitForJobs(backend);

  expect(listPushes()).toMatchObject([
    { title, priority: 'high', data: { screen: 'RoadsideStatus', id: request.id } },
  ]);
});

test("a new ETA reaches the owner's socket", async () => {
  const connection = await openLiveSocket(backend.url, customer.token);

  await updateRequest({ eta_min: 15 });

  expect((await waitForChange(connection, 'roadside')).id).toBe(request.id);
});

describe('the dispatch channel', () => {
  let client;
  let messages;

  beforeEach(async () => {
    messages = [];
    client = await backend.staff.connect();
    client.on('notification', ({ payload }) => messages.push(JSON.parse(payload)));
    await client.query('LISTEN roadside_dispatch');
  });
  afterEach(() => client.release(true));

  test('announces a new request', async () => {
    const { id } = await createRoadsideRequest(
      customer,
      await createOwnedVehicle(backend, customer),
    );

    expect(await waitUntil(() => messages[0])).toEqual({ id, status: 'OPEN' });
  });

  test("announces the owner's cancellation", async () => {
    await customer.post(`/roadside-requests/${request.id}/cancel`);

    expect(await waitUntil(() => messages[0])).toEqual({ id: request.id, status: 'CANCELLED' });
  });
});
