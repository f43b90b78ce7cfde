import { SECOND_MS } from '@vos/domain/values/duration';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export interface RawRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
}

export interface RawResponse {
  status: number;
  serverTime: string | null;
  /** Parsed JSON, the bytes of a file, or undefined for an empty body. */
  body: unknown;
}

/** Resolves for any HTTP status, and rejects when no whole response arrives. */
export type Transport = (request: RawRequest) => Promise<RawResponse>;
