import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const PUSH_TOKEN = 'ExponentPushToken[phone]';

const PUSH_TOKEN_PATH = '/--/api/v2/push/getExpoPushToken';

/** The `ExpoNetwork` module. No request succeeds while it is disconnected. */
export const nativeNetwork = Object.assign(new globalThis.expo.NativeModule(), {
  isConnected: true,
  getNetworkStateAsync: async () => ({ isConnected: nativeNetwork.isConnected }),
  setConnected(isConnected) {
    nativeNetwork.isConnected = isConnected;
    nativeNetwork.emit('onNetworkStateChanged', { isConnected });
  },
});

/** Sends only to loopback. The request for an Expo push token is answered in memory. */
export async function sendHttpRequest({ url, method, headers, body, signal, onSent }) {
  const { hostname, pathname } = new URL(url);
  if (!nativeNetwork.isConnected) throw new Error('The network is disconnected');
  if (pathname === PUSH_TOKEN_PATH) {
    const json = JSON.stringify({ data: { expoPushToken: PUSH_TOKEN } });
    return { status: 200, headers: {}, body: Buffer.from(json) };
  }
  if (hostname !== '127.0.0.1') throw new Error(`url is not on loopback: ${url}`);

  const response = await new Promise((resolve, reject) => {
    const outgoing = request(url, { method, headers, agent: false }, resolve);
    signal.addEventListener('abort', () => outgoing.destroy(new Error('The request was aborted')));
    outgoing.on('error', reject).end(body, onSent);
  });
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}
