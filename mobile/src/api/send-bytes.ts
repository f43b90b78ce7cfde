import { SERVER_TIME_HEADER } from '@vos/domain/http/headers';
import { SECOND_MS } from '@vos/domain/values/duration';
import { REQUEST_TIMEOUT_MS, type RawRequest, type RawResponse } from './transport';

const MAX_SOCKET_BUFFER_BYTES = 1024 * 1024;
const MIN_BYTES_PER_SECOND = 128_000 / 8;

export interface ByteTransfer {
  bytes: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
  /** Gets the fraction of `bytes` that is sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** A phone counts bytes as sent once they are in the socket's buffer, which then drains unreported. */
function getResponseTimeout(byteCount: number): number {
  const drainSeconds = Math.min(byteCount, MAX_SOCKET_BUFFER_BYTES) / MIN_BYTES_PER_SECOND;
  return REQUEST_TIMEOUT_MS + drainSeconds * SECOND_MS;
}

/**
 * Times out after `REQUEST_TIMEOUT_MS` without progress, however long the whole body takes. It uses
 * XMLHttpRequest because ky's upload progress needs request streams, which React Native lacks.
 */
export function sendBytes(
  { method, url, headers }: RawRequest,
  { bytes, signal, onProgress }: ByteTransfer,
): Promise<RawResponse> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('The upload was aborted before it started');
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);

    request.upload.onprogress = ({ loaded }) => {
      clearTimeout(timer);
      const timeoutMs = loaded < bytes.length ? REQUEST_TIMEOUT_MS : getResponseTimeout(loaded);
      timer = setTimeout(abortRequest, timeoutMs);
      onProgress(loaded / bytes.length);
    };
    request.onloadend = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    };
    request.onload = () => {
      const serverTime = request.getResponseHeader(SERVER_TIME_HEADER);
      resolve({ status: request.status, serverTime, body: request.response });
    };
    for (const type of ['error', 'abort', 'timeout'])
      request.addEventListener(type, () => reject(new Error(`The upload ended with "${type}"`)));

    request.open(method, url);
    request.responseType = 'json';
    // Android refuses a body without a content type. The server judges by content.
    request.setRequestHeader('content-type', 'application/octet-stream');
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(bytes);
  });
}
