import type {
  BodyOf,
  Contract,
  HeadersOf,
  ParamsOf,
  QueryOf,
  ResponseOf,
  RouteName,
} from '@vos/domain/contract';
import type { Selector, Session } from './authenticator';

export interface PublicRequest<Name extends RouteName> {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  headers: HeadersOf<Name>;
  body: Contract[Name] extends { consumes: unknown } ? Buffer | undefined : BodyOf<Name>;
  idempotencyKey: string | undefined;
  clientAddress: string;
  now: Date;
}

export type RouteRequest<Name extends RouteName> = PublicRequest<Name> &
  (Contract[Name] extends { access: string } ? unknown : Session);

export interface FileResponse {
  fileName: string;
  content: Buffer;
}

type RouteResponse<Name extends RouteName> = Contract[Name] extends { produces: string }
  ? FileResponse
  : Contract[Name] extends { response: unknown }
    ? ResponseOf<Name>
    : unknown;

export type RouteHandler<Name extends RouteName> = (
  request: RouteRequest<Name>,
) => RouteResponse<Name> | Promise<RouteResponse<Name>>;

/** Accepts only a selection with exactly the response's fields, at every depth. */
type ExactSelector<Row, Response> = Selector<Row | null> &
  ([Row, Response] extends [Response, Row] ? unknown : never);

type ReadRequest<Name extends RouteName> = Pick<PublicRequest<Name>, 'query' | 'now'>;

/** Binds the contract's endpoints to use cases. A route needs a session unless its `access` differs. */
export interface Router {
  addRoute<Name extends RouteName>(name: Name, handle: RouteHandler<Name>): void;

  /**
   * Serves a customer's read in one round trip, with the session check in the same prepared
   * statement. `select` can use `now` and each path and query parameter as a placeholder.
   */
  addRead<Name extends RouteName, Row>(
    name: Name,
    select: Selector<Row>,
    toResponse: (row: Row, request: ReadRequest<Name>) => NoInfer<ResponseOf<Name>>,
  ): void;

  /**
   * Like `addRead`, for a selection that is the whole response, or null for NOT_FOUND. PostgreSQL's
   * JSON is sent unparsed, so the compiler, not a filter, keeps out fields that the contract lacks.
   */
  addDirectRead<Name extends RouteName, Row>(
    name: Name,
    select: ExactSelector<Row, ResponseOf<Name>>,
  ): void;
}
