import { SECOND_MS } from '@vos/domain/values/duration';

// Below the app's 10 s request timeout, so that the customer learns that no code was sent.
const TIMEOUT_MS = 6 * SECOND_MS;

interface ProviderResponse {
  isSuccess: boolean;
  status: number;
  /** Empty when the body is not a JSON object, as with a gateway's error page. */
  fields: Record<string, unknown>;
}

/** Sends one attempt: a retry after a timeout could deliver, and bill, a second message. */
export async function postToSmsProvider(
  url: string,
  request: Pick<RequestInit, 'headers' | 'body'>,
): Promise<ProviderResponse> {
  const response = await fetch(url, {
    ...request,
    method: 'POST',
    // A redirect would carry the credentials to another host.
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = (await response.json().catch(() => null)) as object | null;
  return { isSuccess: response.ok, status: response.status, fields: { ...body } };
}
