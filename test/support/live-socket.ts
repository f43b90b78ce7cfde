import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './wait-until';

/** Connects to `/live`, and resolves once the server has accepted or refused `token`. */
export async function openLiveSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/live`);
  const connection = { socket, messages: [], closeCode: undefined };
  socket.on('message', (data) => connection.messages.push(JSON.parse(data)));
  socket.on('close', (code) => (connection.closeCode = code));

  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await waitUntil(() => connection.messages.shift() ?? connection.closeCode);
  return connection;
}

export function waitForChange(connection, topic) {
  return waitUntil(() => connection.messages.find((message) => message.topic === topic));
}
