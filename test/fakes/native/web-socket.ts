import { DeviceEventEmitter } from 'react-native';
import NodeWebSocket from 'ws';

const sockets = new Map();

/** The native half of `WebSocket`. */
export const WebSocketModule = {
  connect(url, _protocols, _options, id) {
    const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
    // A phone sends an Origin header that it derives from `url`.
    const socket = new NodeWebSocket(url, { origin: `http://${new URL(url).host}` });
    sockets.set(id, socket);
    socket.on('open', () => emitEvent('websocketOpen', { protocol: '' }));
    socket.on('message', (data) =>
      emitEvent('websocketMessage', { type: 'text', data: `${data}` }),
    );
    socket.on('close', (code) => emitEvent('websocketClosed', { code, reason: '' }));
    socket.on('error', ({ message }) => emitEvent('websocketFailed', { message }));
  },
  send: (text, id) => sockets.get(id).send(text),
  close: (code, reason, id) => sockets.get(id).close(code, reason),
};
