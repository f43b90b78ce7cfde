import type { Contract, ResponseOf, RouteName } from '@vos/domain/contract';
import { isErrorCode } from '@vos/domain/errors';
import type { Problem } from '@vos/domain/http/problem';
import { SECOND_MS } from '@vos/domain/values/duration';
import { ignoreError } from '../lib/ignore-error';
import type { DeviceStore } from '../storage/device-state';
import { buildRequest, type RequestInput, type RequestParts } from './build-request';
import type { ConnectionStore } from './connection';
import { ApiFailure, isServerUnreachable, type FailureCode } from './failure';
import { sendJson } from './send-json';
import type { RawResponse, Transport } from './transport';

const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

type ResultOf<Name extends RouteName> = Contract[Name] extends { produces: string }
  ? Uint8Array<ArrayBuffer>
  : ResponseOf<Name>;

export interface ApiClient {
  /** Rejects only with an `ApiFailure`. `transport` replaces the JSON one, as an upload does. */
  callRoute<Name extends RouteName>(
    name: Name,
    input: RequestInput<Name>,
    transport?: Transport,
  ): Promise<ResultOf<Name>>;
}

export interface ApiEnvironment {
  baseUrl: string;
  connection: ConnectionStore;
  deviceStore: DeviceStore;
  onFailure?: (name: RouteName, code: FailureCode) => void;
}

export interface Credentials {
  token: string;
  onUnauthenticated: () => void;
}

function findFailure(response: RawResponse | undefined): ApiFailure | undefined {
  // A response without the server's time came from a proxy or a captive portal.
  if (!response?.serverTime) return new ApiFailure('NO_RESPONSE');
  if (response.status < 300) return undefined;
  const { code = '', ...extensions } = response.body as Partial<Problem>;
  return new ApiFailure(isErrorCode(code) ? code : 'INTERNAL_ERROR', extensions);
}

function updateClockOffset(deviceStore: DeviceStore, serverTime: number): void {
  const clockOffsetMs = serverTime - Date.now();
  if (Math.abs(clockOffsetMs - deviceStore.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
    deviceStore.setState({ clockOffsetMs });
  }
}

export function createApiClient(
  { baseUrl, connection, deviceStore, onFailure }: ApiEnvironment,
  credentials?: Credentials,
): ApiClient {
  return {
    async callRoute(name, input, transport) {
      const parts: RequestParts = input;
      const request = buildRequest(baseUrl, credentials?.token, name, parts);
      const response = await (transport ? transport(request) : sendJson(request, parts.body)).catch(
        ignoreError,
      );
      const failure = findFailure(response);

      if (response?.serverTime) updateClockOffset(deviceStore, Number(response.serverTime));
      // Only a signed-in call needs the database, so only it shows that the server works.
      if (credentials) connection.setState({ isServerReachable: !isServerUnreachable(failure) });
      if (!failure) return response?.body as ResultOf<typeof name>;

      onFailure?.(name, failure.code);
      if (failure.code === 'UNAUTHENTICATED') credentials?.onUnauthenticated();
      throw failure;
    },
  };
}
