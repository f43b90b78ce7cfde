import type { BodyOf, Contract, ParamsOf, QueryOf, RouteName } from '@vos/domain/contract';
import { IDEMPOTENCY_KEY_HEADER } from '@vos/domain/http/headers';
import { splitRouteName } from '@vos/domain/http/route-name';
import type { RawRequest } from './transport';

type RequiredPart<Key extends string, Value> = Value extends undefined
  ? unknown
  : Record<Key, Value>;

/** Exactly the parts that the contract declares for the route. */
export type RequestInput<Name extends RouteName> = object &
  RequiredPart<'params', ParamsOf<Name>> &
  RequiredPart<'query', QueryOf<Name>> &
  RequiredPart<'body', BodyOf<Name>> &
  (Contract[Name] extends { idempotent: true } ? { idempotencyKey: string } : unknown);

export interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  idempotencyKey?: string;
}

export function buildRequest(
  baseUrl: string,
  token: string | undefined,
  name: RouteName,
  parts: RequestParts,
): RawRequest {
  const { params = {}, query = {}, idempotencyKey } = parts;
  const { method, path } = splitRouteName(name);
  const pathname = path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');

  return {
    method,
    url: baseUrl + pathname + (search && `?${search}`),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }),
    },
  };
}
