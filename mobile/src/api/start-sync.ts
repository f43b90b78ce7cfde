import type { QueryClient } from '@tanstack/react-query';
import type { Topic } from '@vos/domain/live/messages';
import { SECOND_MS } from '@vos/domain/values/duration';
import { AppState } from 'react-native';
import { ignoreError } from '../lib/ignore-error';
import { getConnectionStatus } from './connection';
import { createApiClient, type ApiEnvironment, type Credentials } from './create-api-client';
import { openLiveChannel } from './open-live-channel';
import { refreshQueries } from './query-client';

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

/** Calls `onRecovery` once a server that was unreachable answers again. Returns a function that stops. */
function startProbing(
  environment: ApiEnvironment,
  credentials: Credentials,
  onRecovery: () => void,
): () => void {
  const { connection } = environment;
  const api = createApiClient(environment, credentials);
  let hasFailed = !connection.getState().isServerReachable;
  let probe: Promise<unknown> | undefined;

  const unsubscribe = connection.subscribe((state) => {
    hasFailed ||= getConnectionStatus(state) === 'unreachable';
  });
  const timer = setInterval(() => {
    if (!hasFailed) return;
    probe ??= api
      .callRoute('GET /me', {})
      .then(() => {
        hasFailed = false;
        onRecovery();
      }, ignoreError)
      .finally(() => (probe = undefined));
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

/**
 * Keeps the queries current while the app is in the foreground and has a network: on each live hint,
 * and after anything that may have hidden one. Returns a function that stops.
 */
export function startSync(
  environment: ApiEnvironment,
  credentials: Credentials,
  queryClient: QueryClient,
  onNotification: (id: string) => void,
): () => void {
  const { connection } = environment;
  const refreshTopic = (topic?: Topic) => void refreshQueries(queryClient, topic);
  let stopFunctions: (() => void)[] = [];

  function handleChange(topic?: Topic, id?: string): void {
    refreshTopic(topic);
    if (topic === 'notification' && id) onNotification(id);
  }

  function pauseSync(): void {
    for (const stop of stopFunctions.splice(0)) stop();
  }

  function resumeSync(): void {
    stopFunctions = [
      openLiveChannel(environment, credentials, handleChange),
      startProbing(environment, credentials, refreshTopic),
    ];
  }

  function updateSync(): void {
    if (AppState.currentState === 'background' || !connection.getState().hasNetwork) {
      pauseSync();
    } else if (stopFunctions.length === 0) {
      resumeSync();
      refreshTopic();
    }
  }

  if (connection.getState().hasNetwork) resumeSync();
  const appStateSubscription = AppState.addEventListener('change', updateSync);
  const unsubscribe = connection.subscribe((state, previous) => {
    if (state.hasNetwork !== previous.hasNetwork) updateSync();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribe();
    pauseSync();
  };
}
