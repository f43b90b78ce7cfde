import {
  LIVE_PATH,
  PING_INTERVAL_MS,
  UNAUTHENTICATED_CLOSE_CODE,
  type ClientMessage,
  type ServerMessage,
  type Topic,
} from '@vos/domain/live/messages';
import { SECOND_MS } from '@vos/domain/values/duration';
import type { ApiEnvironment, Credentials } from './create-api-client';
import { REQUEST_TIMEOUT_MS } from './transport';

const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

function getReconnectDelay(failureCount: number): number {
  const jitter = 0.5 + Math.random() / 2;
  return Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * jitter;
}

/**
 * Keeps a socket open until the returned function is called. `onChange` gets no topic after each
 * connection, since any change may have been missed before it.
 */
export function openLiveChannel(
  { baseUrl, connection }: ApiEnvironment,
  { token, onUnauthenticated }: Credentials,
  onChange: (topic?: Topic, id?: string) => void,
): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function resetTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  /** A phone can take an hour to report a dead socket, so every message needs a timely answer. */
  function sendMessage(message: ClientMessage): void {
    socket.send(JSON.stringify(message));
    resetTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage): void {
    failureCount = 0;
    connection.setState({ isSocketOpen: true });
    // Hints do not postpone the ping, because the server drops a client that stays silent.
    if (message.type !== 'change')
      resetTimer(() => sendMessage({ type: 'ping' }), PING_INTERVAL_MS);
    if (message.type === 'change') onChange(message.topic, message.id);
    if (message.type === 'resync') onChange();
  }

  function openSocket(): void {
    socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => sendMessage({ type: 'authenticate', token });
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data as string) as ServerMessage);
    socket.onclose = ({ code }) =>
      code === UNAUTHENTICATED_CLOSE_CODE ? onUnauthenticated() : scheduleReconnect();
    resetTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    connection.setState({ isSocketOpen: false });
  }

  function scheduleReconnect(): void {
    closeSocket();
    resetTimer(openSocket, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  openSocket();
  return closeSocket;
}
