import { LIVE_PATH, PING_INTERVAL_MS, UNAUTHENTICATED_CLOSE_CODE } from '@vos/domain/live/messages';
import { SECOND_MS } from '@vos/domain/values/duration';
import type { FastifyInstance } from 'fastify';
import { WebSocketServer, type WebSocket } from 'ws';
import { ApiError } from '../http/api-error';
import type { Session } from '../http/authenticator';
import { sendMessage, type SocketRegistry } from './socket-registry';

declare module 'fastify' {
  interface FastifyInstance {
    websocketServer: WebSocketServer;
  }
}

const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 3 * PING_INTERVAL_MS;
const TRY_AGAIN_CLOSE_CODE = 1013;

type AuthenticateToken = (token: string) => Promise<Session>;

function parseToken(message: Buffer): string {
  try {
    const { token } = JSON.parse(message.toString()) as { token: unknown };
    return typeof token === 'string' ? token : '';
  } catch {
    return '';
  }
}

/** The first message must carry the session token; every later one is a ping. */
function serveSocket(
  socket: WebSocket,
  registry: SocketRegistry,
  authenticateToken: AuthenticateToken,
): void {
  let timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(timeout));
  socket.on('error', () => socket.terminate());

  function acceptSession(session: Session): void {
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(timeout);
    timeout = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
    socket.on('message', () => {
      timeout.refresh();
      sendMessage(socket, { type: 'pong' });
    });
    registry.addSocket(socket, session);
    sendMessage(socket, { type: 'resync' });
  }

  socket.once('message', (message: Buffer) => {
    authenticateToken(parseToken(message)).then(acceptSession, (error: unknown) =>
      socket.close(error instanceof ApiError ? UNAUTHENTICATED_CLOSE_CODE : TRY_AGAIN_CLOSE_CODE),
    );
  });
}

/** Upgrades outside Fastify's router, whose request objects would live as long as each socket. */
export function registerLiveRoute(
  app: FastifyInstance,
  registry: SocketRegistry,
  authenticateToken: AuthenticateToken,
): void {
  const server = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  const acceptSocket = (socket: WebSocket) => serveSocket(socket, registry, authenticateToken);
  app.decorate('websocketServer', server);
  app.server.on('upgrade', (request, stream, head) =>
    server.handleUpgrade(request, stream, head, acceptSocket),
  );

  // A closing handshake with a phone that has lost its signal would delay the stop by 30 s.
  app.addHook('preClose', (done) => {
    for (const socket of server.clients) socket.terminate();
    server.close(() => done());
  });
}
