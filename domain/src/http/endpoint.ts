import type { TObject, TSchema } from '@sinclair/typebox';
import type { ErrorCode } from '../errors';

export interface Endpoint {
  summary: string;
  /** Omitted for a signed-in customer. `staff` takes the `STAFF_API_KEY` as its bearer token. */
  access?: 'public' | 'staff';
  params?: TObject;
  query?: TObject;
  headers?: TObject;
  body?: TSchema;
  /** The request body is raw bytes of these media types instead of JSON. */
  consumes?: readonly string[];
  /** Replaces `MAX_JSON_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Accepts an `Idempotency-Key` header. */
  idempotent?: true;
  /** Defaults to 200, or to 204 without `response` and `produces`. */
  status?: number;
  response?: TSchema;
  /** The response is a file of this media type instead of JSON. */
  produces?: string;
  /** Refusals beyond those that every route can give. */
  errors?: readonly ErrorCode[];
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Endpoints by method and path, such as `GET /bookings/:id`. */
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;
