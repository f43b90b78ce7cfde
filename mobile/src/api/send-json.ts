import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '@vos/domain/http/headers';
import ky, { HTTPError } from 'ky';
import { addTimeout } from '../lib/add-timeout';
import { REQUEST_TIMEOUT_MS, type RawRequest, type RawResponse } from './transport';

const RETRY_COUNT = 2;

async function readResponse(response: Response): Promise<RawResponse> {
  const { status, headers } = response;
  const head = { status, serverTime: headers.get(SERVER_TIME_HEADER) };
  if (status === 204) return { ...head, body: undefined };
  if (headers.get('content-type')?.includes('json'))
    return { ...head, body: await response.json() };
  return { ...head, body: new Uint8Array(await response.arrayBuffer()) };
}

function getRefusedResponse(error: unknown): Response {
  if (error instanceof HTTPError) return error.response;
  throw error;
}

/** Retries what is safe to repeat. Attempts and the body together get `REQUEST_TIMEOUT_MS`. */
export function sendJson(
  { method, url, headers }: RawRequest,
  json: unknown,
): Promise<RawResponse> {
  const isRepeatable = method !== 'POST' || IDEMPOTENCY_KEY_HEADER in headers;
  const deadline = performance.now() + REQUEST_TIMEOUT_MS;

  // ky's timeout is per attempt and ends at the headers, hence the outer one. It gets no `signal`:
  // retrying with one calls `throwIfAborted`, which React Native lacks before 0.89.
  const response = ky(url, {
    method,
    headers,
    json,
    timeout: REQUEST_TIMEOUT_MS,
    retry: {
      limit: isRepeatable ? RETRY_COUNT : 0,
      methods: [method.toLowerCase()],
      statusCodes: [502, 503, 504],
      afterStatusCodes: [],
      shouldRetry: () => (performance.now() < deadline ? undefined : false),
    },
  });
  return addTimeout(response.catch(getRefusedResponse).then(readResponse), REQUEST_TIMEOUT_MS);
}
