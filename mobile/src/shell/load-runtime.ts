import { createConnectionStore } from '../api/connection';
import { createApiClient, type ApiEnvironment } from '../api/create-api-client';
import { createQueryClient } from '../api/query-client';
import { loadSessionManager } from '../features/auth/session-manager';
import { loadCrashReporter } from '../features/crash-reports/crash-reporter';
import type { AppServices } from '../ports/services';
import { loadDeviceStore } from '../storage/device-state';

export type Runtime = Awaited<ReturnType<typeof loadRuntime>>;

/** Builds what lives as long as the app does. It reads the phone's storage and makes no request. */
export async function loadRuntime(services: AppServices) {
  const baseEnvironment: ApiEnvironment = {
    baseUrl: services.apiUrl,
    connection: createConnectionStore(),
    deviceStore: await loadDeviceStore(services),
  };
  const crashReporter = await loadCrashReporter(services, baseEnvironment);
  const environment = { ...baseEnvironment, onFailure: crashReporter.addTrailEntry };
  return {
    services,
    environment,
    crashReporter,
    publicApi: createApiClient(environment),
    publicQueryClient: createQueryClient(),
    sessionManager: await loadSessionManager(services, environment),
  };
}
