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
    toResponse: (row: Row, request: PublicRequest<Name>) => NoInfer<ResponseOf<Name>>,
  ): void;
}
