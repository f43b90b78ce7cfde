import { createConnectionStore } from '../api/connection';
import { createApiClient, type ApiEnvironment } from '../api/create-api-client';
import { createQueryClient } from '../api/query-client';
import { loadSessionManager } from '../features/auth/session-manager';
import type { AppServices } from '../ports/services';
import { loadDeviceStore } from '../storage/device-state';

export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;

/** Builds what lives as long as the app does. It reads the phone's storage and makes no request. */
export async function loadRuntime(services: AppServices) {
  const environment: ApiEnvironment = {
    baseUrl: services.apiUrl,
    connection: createConnectionStore(),
    deviceStore: await loadDeviceStore(services),
  };
  return {
    services,
    environment,
    publicApi: createApiClient(environment),
    publicQueryClient: createQueryClient(),
    sessionManager: await loadSessionManager(services, environment),
  };
}
