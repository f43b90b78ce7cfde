import { sendBytes } from '../../../mobile/src/api/send-bytes';

// React Native's own XMLHttpRequest runs, on top of a replaced native networking module.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const listeners = new Map();
  const networking = {
    emit: (name, ...values) => listeners.get(name)?.([1, ...values]),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
    sendRequest: jest.fn((...parameters) => parameters.at(-2)(1)),
    abortRequest: jest.fn(),
  };
  return { __esModule: true, default: networking };
});
jest.useFakeTimers();

const networking = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

const BYTE_COUNT = 400_000;

let controller, outcome;
beforeEach(() => {
  jest.clearAllTimers();
  controller = new AbortController();
  outcome = 'pending';
  sendBytes(
    { method: 'PUT', url: 'http://127.0.0.1/upload', headers: {} },
    { bytes: new Uint8Array(BYTE_COUNT), signal: controller.signal, onProgress: () => undefined },
  ).then(
    (response) => (outcome = response),
    () => (outcome = 'failed'),
  );
});

function reportProgress(sentCount, silenceMs) {
  networking.emit('didSendNetworkData', sentCount, BYTE_COUNT);
  return jest.advanceTimersByTimeAsync(silenceMs);
}

test('a slow upload that keeps progressing gets its response', async () => {
  for (let sentCount = 20_000; sentCount <= BYTE_COUNT; sentCount += 20_000)
    await reportProgress(sentCount, 9000);

  networking.emit('didReceiveNetworkResponse', 200, { 'Server-Time': '17' });
  networking.emit('didReceiveNetworkData', '{"version":1}');
  networking.emit('didCompleteNetworkResponse', '');
  await jest.advanceTimersByTimeAsync(0);

  expect(outcome).toEqual({ status: 200, serverTime: '17', body: { version: 1 } });
});

test.each([
  [1000, 9999, 'pending'],
  [1000, 10_000, 'failed'],
  // The socket's buffer takes all of it at once, and needs 12.5 s at 256 kbit/s.
  [BYTE_COUNT, 15_000, 'pending'],
  [BYTE_COUNT, 35_000, 'failed'],
])('after %i bytes and %i ms of silence it is %s', async (sentCount, silenceMs, expected) => {
  await reportProgress(sentCount, silenceMs);

  expect(outcome).toBe(expected);
});

test.each([
  ['a lost connection', () => networking.emit('didCompleteNetworkResponse', 'ECONNRESET')],
  ['an aborted signal', () => controller.abort()],
])('%s fails the upload at once', async (_name, endUpload) => {
  endUpload();
  await jest.advanceTimersByTimeAsync(0);

  expect(outcome).toBe('failed');
});
