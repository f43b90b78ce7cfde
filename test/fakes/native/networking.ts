import { DeviceEventEmitter, Platform } from 'react-native';
import { sendHttpRequest } from './http';

const controllers = new Map();

async function runRequest(id, { data, ...request }) {
  const emitEvent = (name, ...values) => DeviceEventEmitter.emit(name, [id, ...values]);
  const body = Buffer.from(data.base64, 'base64');
  const controller = new AbortController();
  controllers.set(id, controller);
  try {
    const response = await sendHttpRequest({
      ...request,
      body,
      signal: controller.signal,
      onSent: () => emitEvent('didSendNetworkData', body.length, body.length),
    });
    emitEvent('didReceiveNetworkResponse', response.status, response.headers, request.url);
    emitEvent('didReceiveNetworkData', response.body.toString());
    emitEvent('didCompleteNetworkResponse', null);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message);
  }
}

function sendIosRequest(request, reportId) {
  const id = controllers.size + 1;
  reportId(id);
  runRequest(id, request);
}

function sendAndroidRequest(method, url, id, ...[headers, data]) {
  runRequest(id, { method, url, data, headers: Object.fromEntries(headers) });
}

/** The native half of `XMLHttpRequest`, for a binary request body and a text response. */
export const Networking = {
  sendRequest: Platform.select({ ios: sendIosRequest, android: sendAndroidRequest }),
  abortRequest: (id) => controllers.get(id).abort(),
};
