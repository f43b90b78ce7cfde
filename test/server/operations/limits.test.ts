import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setInterval } from 'node:timers/promises';
import { createApiClient } from '../../support/api-client';
import { signInCustomer } from '../../support/customers';
import { runWithLockedTable, waitForBlockedQuery } from '../../support/lock-table';
import { setUpBackend } from '../../support/set-up-backend';
import { waitUntil } from '../../support/wait-until';

const backend = setUpBackend();
let server;
let token;
let api;
let stopping;

async function startServer(settings) {
  server = await backend.startAnotherServer(settings);
  stopping = undefined;
  ({ token } = await signInCustomer(backend));
  api = createApiClient(server.url, token);
}

const stopServer = () => (stopping ??= server.stop());
afterEach(stopServer);

/** Sends the head of `PATCH /me`, and resolves with the socket once the server waits for the body. */
async function sendRequestHead(bodyLength) {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write(
    `PATCH /me HTTP/1.1\r\nhost: localhost\r\nconnection: close\r\nauthorization: Bearer ${token}\r\n` +
      `content-type: application/json\r\ncontent-length: ${bodyLength}\r\n\r\n`,
  );
  await once(server.app.server, 'request');
  return socket;
}

describe('time limits', () => {
  test('a statement over STATEMENT_TIMEOUT_MS gets 503', async () => {
    await startServer({ STATEMENT_TIMEOUT_MS: '200' });

    const { status } = await runWithLockedTable(backend, 'sessions', () => api.get('/me'));

    expect(status).toBe(503);
  });

  test('a request that gets no connection in time gets 503', async () => {
    await startServer({ DATABASE_POOL_SIZE: '1' });
    const onlyConnection = await server.context.db.$client.connect();

    const { status } = await api.get('/me');
    onlyConnection.release();

    expect(status).toBe(503);
  });

  test('a stalled request is disconnected', async () => {
    await startServer({ REQUEST_IDLE_TIMEOUT_MS: '1000' });

    const socket = await sendRequestHead(10);

    expect(await text(socket)).toBe('');
  });

  test('a slow request that keeps sending may outlast the idle timeout', async () => {
    await startServer({ REQUEST_IDLE_TIMEOUT_MS: '2000' });
    const characters = [...JSON.stringify({ name: 'a'.repeat(50) })];

    const socket = await sendRequestHead(characters.length);
    for await (const remaining of setInterval(50, characters)) {
      socket.write(remaining.shift());
      if (remaining.length === 0) break;
    }

    expect(await text(socket)).toMatch(/^HTTP\/1.1 200/);
  });
});

describe('with a full queue of queries', () => {
  const getQueueLength = () => server.context.db.$client.waitingCount;
  let endOverload;

  beforeEach(async () => {
    await startServer({ DATABASE_POOL_SIZE: '1', MAX_QUEUED_QUERIES: '1' });
    const pool = server.context.db.$client;
    const onlyConnection = await pool.connect();
    const queuedQuery = pool.query('SELECT 1');
    endOverload = () => Promise.all([onlyConnection.release(), queuedQuery]);
  });

  test('a request gets 503 with Retry-After', async () => {
    const { status, headers } = await api.get('/app-config');
    await endOverload();

    expect([status, headers.get('retry-after')]).toEqual([503, '1']);
  });

  test('the server is still live', async () => {
    const { status } = await api.get('/health/live');
    await endOverload();

    expect(status).toBe(200);
  });

  test('a roadside request is still admitted', async () => {
    const response = api.post('/roadside-requests', {});
    await waitUntil(() => getQueueLength() > 1);
    await endOverload();

    expect((await response).body.code).toBe('INVALID_REQUEST');
  });
});

describe('stopping', () => {
  test('finishes the request in progress, without waiting for its connection to expire', async () => {
    await startServer({ STOP_TIMEOUT_MS: '120000' });
    let response;

    await runWithLockedTable(backend, 'sessions', async () => {
      response = api.get('/me');
      await waitForBlockedQuery(backend);
      void stopServer();
      await waitUntil(() => !server.app.server.listening);
    });
    await stopServer();

    expect((await response).status).toBe(200);
  });

  test('disconnects a request that outlasts STOP_TIMEOUT_MS', async () => {
    await startServer({ STOP_TIMEOUT_MS: '100', REQUEST_IDLE_TIMEOUT_MS: '120000' });
    const socket = await sendRequestHead(10);

    await stopServer();

    expect(await text(socket)).toBe('');
  });
});
