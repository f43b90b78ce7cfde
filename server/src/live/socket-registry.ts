import {
  UNAUTHENTICATED_CLOSE_CODE,
  type ServerMessage,
  type Topic,
} from '@vos/domain/live/messages';
import type { WebSocket } from 'ws';
import type { Authenticator, Session } from '../http/authenticator';

/** The payload of the database's `publish_change`. The topic `session` reports an ended session. */
export interface Change {
  user: string;
  topic: Topic | 'session';
  id: string;
}

export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** This server's authenticated sockets. */
export class SocketRegistry {
  private readonly socketsByUser = new Map<string, Map<WebSocket, Session>>();

  constructor(private readonly authenticator: Authenticator) {}

  addSocket(socket: WebSocket, session: Session): void {
    const sockets = this.socketsByUser.get(session.userId) ?? new Map<WebSocket, Session>();
    this.socketsByUser.set(session.userId, sockets.set(socket, session));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUser.delete(session.userId);
    });
  }

  forwardChange({ user, topic, id }: Change): void {
    for (const [socket, session] of this.socketsByUser.get(user) ?? []) {
      if (topic !== 'session') sendMessage(socket, { type: 'change', topic, id });
      else if (session.sessionId === id) socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }

  /** After missed notifications: closes the sockets of ended sessions and has the others refetch. */
  async resyncSockets(): Promise<void> {
    const entries = [...this.socketsByUser.values()].flatMap((sockets) => [...sockets]);
    if (entries.length === 0) return;
    const storedIds = await this.authenticator.findStoredSessions(
      entries.map(([, session]) => session.sessionId),
    );

    for (const [socket, { sessionId }] of entries) {
      if (storedIds.has(sessionId)) sendMessage(socket, { type: 'resync' });
      else socket.close(UNAUTHENTICATED_CLOSE_CODE);
    }
  }
}
