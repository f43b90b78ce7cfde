import { sendHttpRequest } from './http';

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.received.status;
  }

  get _rawHeaders() {
    return Object.entries(this.received.headers);
  }

  async text() {
    return this.received.body.toString();
  }

  async arrayBuffer() {
    return new Uint8Array(this.received.body).buffer;
  }
}

class NativeRequest extends globalThis.expo.SharedObject {
  controller = new AbortController();

  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    this.response.received = await sendHttpRequest({
      url,
      method,
      body,
      headers: Object.fromEntries(headers),
      signal: this.controller.signal,
    });
  }

  cancel() {
    this.controller.abort();
  }
}

/** The native half of `expo/fetch`. */
export const ExpoFetchModule = { NativeRequest, NativeResponse };
