import { sendJson } from '../../../mobile/src/api/send-json';
import { handleCrash } from '../../../mobile/src/shell/handle-crash';
import { loadRuntime } from '../../../mobile/src/shell/load-runtime';
import { watchConnection } from '../../../mobile/src/shell/watch-connection';
import { createMemoryServices } from '../../fakes/memory-services';
import { buildRefusal, buildSuccess } from '../../fakes/raw-responses';

jest.mock('../../../mobile/src/api/send-json', () => ({ sendJson: jest.fn() }));
jest.useFakeTimers();

let services;
let runtime;

beforeEach(async () => {
  sendJson.mockReset().mockRejectedValue(new TypeError('Network request failed'));
  services = createMemoryServices();
  runtime = await loadRuntime(services);
  await runtime.sessionManager.signIn({ token: 'session-token', userId: 'asha' });
});

/** Restarts with a server that answers `response`, and returns the reports that it is sent. */
async function restartOnline(response = buildSuccess()) {
  await jest.runAllTimersAsync();
  sendJson.mockReset().mockResolvedValue(response);
  runtime = await loadRuntime(services);
  watchConnection(runtime);
  await jest.runAllTimersAsync();
  return sendJson.mock.calls.map(([, report]) => report);
}

test('a crash while offline is reported after a restart, once', async () => {
  await handleCrash(runtime, new RangeError('Invalid time value'));
  expect(await restartOnline()).toMatchObject([
    { kind: 'CRASH', code: 'RangeError', appVersion: '1.2.3' },
  ]);
  expect(await restartOnline()).toEqual([]);
});

test("a report's request holds neither the error's message nor the session", async () => {
  await handleCrash(runtime, new Error('No customer has +919800000001'));
  expect(await restartOnline()).toHaveLength(1);
  expect(JSON.stringify(sendJson.mock.calls)).not.toMatch(/9800000001|session-token|asha/);
});

test('a crash drops the cache, so that the next launch starts without it', async () => {
  const getQueryClient = () => runtime.sessionManager.store.getState().session.queryClient;
  getQueryClient().setQueryData(['home'], { bookings: null });
  getQueryClient().setQueryData(['profile'], {});
  await handleCrash(runtime, new TypeError('bookings is null'));
  await restartOnline();
  expect(getQueryClient().getQueryCache().getAll()).toEqual([]);
});

test('the trail lists screens and failed routes in order, without ids or repeats', async () => {
  runtime.crashReporter.addTrailEntry('Documents');
  await Promise.allSettled(
    ['17', '18'].map((id) => runtime.publicApi.callRoute('GET /bookings/:id', { params: { id } })),
  );
  runtime.crashReporter.reportFailure('UPLOAD_FAILED', 'NO_RESPONSE');
  expect((await restartOnline())[0].trail).toMatchObject([
    { name: 'Documents' },
    { name: 'GET /bookings/:id', code: 'NO_RESPONSE' },
  ]);
});

test('the trail keeps its newest 30 entries', async () => {
  const names = Array.from({ length: 31 }, (_, index) => 'a'.repeat(index + 1));
  for (const name of names) runtime.crashReporter.addTrailEntry(name);
  runtime.crashReporter.reportFailure('PAYMENT_FAILED', 'DECLINED');
  expect((await restartOnline())[0].trail.map(({ name }) => name)).toEqual(names.slice(1));
});

test('the queue keeps its newest 10 reports', async () => {
  for (const code of 'ABCDEFGHIJK') runtime.crashReporter.reportFailure('UPLOAD_FAILED', code);
  expect((await restartOnline()).map(({ code }) => code).join('')).toBe('BCDEFGHIJK');
});

test.each([
  ['RATE_LIMITED', 1],
  ['SERVICE_UNAVAILABLE', 1],
  ['INVALID_REQUEST', 0],
])('after %s the queue holds %i reports', async (code, expectedCount) => {
  runtime.crashReporter.reportFailure('PAYMENT_FAILED', 'DECLINED');
  await restartOnline(buildRefusal(code));
  expect(await restartOnline()).toHaveLength(expectedCount);
});

test('a report is sent as soon as an unreachable server answers again', async () => {
  watchConnection(runtime);
  runtime.environment.connection.setState({ isServerReachable: false });
  runtime.crashReporter.reportFailure('UPLOAD_FAILED', 'NO_RESPONSE');
  await jest.runAllTimersAsync();
  sendJson.mockReset().mockResolvedValue(buildSuccess());

  runtime.environment.connection.setState({ isServerReachable: true });
  await jest.runAllTimersAsync();
  expect(sendJson).toHaveBeenCalledTimes(1);
});
