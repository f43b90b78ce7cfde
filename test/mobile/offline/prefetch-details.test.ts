import { HOUR_MS } from '@vos/domain/values/duration';
import { ApiFailure } from '../../../mobile/src/api/failure';
import { createQueryClient, refreshQueries } from '../../../mobile/src/api/query-client';
import { prefetchDetails } from '../../../mobile/src/features/offline/prefetch-details';

jest.useFakeTimers();

const OPEN_BOOKING = { id: 'open', stage: 'BOOKED', documents: [{ status: 'UPLOADED' }] };
const PAST_BOOKING = { id: 'past', stage: 'DELIVERED' };
const VEHICLE = { id: 'car', odometerKm: 12_000 };
const HOME = {
  bookings: [OPEN_BOOKING],
  hasPastBookings: true,
  vehicles: [VEHICLE],
  appointments: [{ id: 'visit', status: 'REQUESTED' }],
  roadsideRequests: [{ id: 'help' }],
};
const RESPONSES = {
  'GET /bookings/open': { ...OPEN_BOOKING, amountPaid: 100 },
  'GET /vehicles/car': { ...VEHICLE, appointment: null, warrantyPurchases: [{ id: 'cover' }] },
  'GET /bookings': { items: [OPEN_BOOKING, PAST_BOOKING], nextOffset: null },
  'GET /bookings/past': PAST_BOOKING,
  'GET /service-centres': { items: [], nextOffset: null },
};

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});

/** Prefetches for `home` and returns the requests made. Each one fails if `failureCode` is given. */
async function listPrefetchRequests(home = HOME, failureCode = undefined) {
  const requests = [];
  async function callRoute(name, { params }) {
    requests.push(name.replace(':id', params?.id));
    if (failureCode) throw new ApiFailure(failureCode);
    return RESPONSES[requests.at(-1)];
  }
  await Promise.allSettled([
    prefetchDetails({ api: { callRoute }, queryClient }, home, Date.now()),
  ]);
  return requests;
}

test('the first run fetches each booking and vehicle once', async () => {
  expect(await listPrefetchRequests()).toEqual(Object.keys(RESPONSES));
});

test.each([
  [['appointment', 'visit'], HOME.appointments[0]],
  [['roadside-request', 'help'], { id: 'help' }],
  [['warranty-purchase', 'cover'], { id: 'cover' }],
  [['vehicles'], { pages: [{ items: [VEHICLE], nextOffset: null }], pageParams: [0] }],
])('%j is copied from another response, and stale', async (queryKey, data) => {
  await listPrefetchRequests();
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data, isInvalidated: true });
});

test('a resync with an unchanged Home makes no request', async () => {
  await listPrefetchRequests();
  jest.advanceTimersByTime(6 * HOUR_MS);
  await refreshQueries(queryClient);
  expect(await listPrefetchRequests()).toEqual([]);
});

test('entries over 6 hours old are fetched again, except the centres', async () => {
  await listPrefetchRequests();
  jest.advanceTimersByTime(6 * HOUR_MS + 1);
  expect(await listPrefetchRequests()).toEqual(Object.keys(RESPONSES).slice(0, -1));
});

test('a rejected document refetches its booking alone', async () => {
  await listPrefetchRequests();
  const bookings = [{ ...OPEN_BOOKING, documents: [{ status: 'REJECTED' }] }];
  expect(await listPrefetchRequests({ ...HOME, bookings })).toEqual(['GET /bookings/open']);
});

test('a booking that leaves Home refetches the list of bookings', async () => {
  await listPrefetchRequests();
  expect(await listPrefetchRequests({ ...HOME, bookings: [] })).toEqual(['GET /bookings']);
});

test('a copy from Home leaves a newer entry in place', async () => {
  const queryKey = ['appointment', 'visit'];
  queryClient.setQueryData(queryKey, { status: 'CANCELLED' }, { updatedAt: Date.now() + 1 });
  await listPrefetchRequests();
  expect(queryClient.getQueryData(queryKey)).toEqual({ status: 'CANCELLED' });
});

test('an unreachable server ends the run at its first request', async () => {
  expect(await listPrefetchRequests(HOME, 'NO_RESPONSE')).toHaveLength(1);
});

test('a refusal of one record does not end the run', async () => {
  expect(await listPrefetchRequests(HOME, 'NOT_FOUND')).toContain('GET /vehicles/car');
});
