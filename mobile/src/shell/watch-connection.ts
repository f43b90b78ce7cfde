import { getConnectionStatus } from '../api/connection';
import { ignoreError } from '../lib/ignore-error';
import type { Runtime } from './load-runtime';

/**
 * Follows the phone's network, and sends stored sign-outs and crash reports at launch, on foreground
 * and after an outage. Returns a function that stops.
 */
export function watchConnection({
  services,
  environment: { connection },
  sessionManager,
  crashReporter,
}: Runtime): () => void {
  function sendStoredRequests(): void {
    sessionManager.revokeTokens().catch(ignoreError);
    void crashReporter.sendReports();
  }

  const stopFunctions = [
    services.network.subscribeToState((hasNetwork) => {
      connection.setState({ hasNetwork });
      if (hasNetwork) sendStoredRequests();
    }),
    connection.subscribe((state, previous) => {
      const wasUnreachable = getConnectionStatus(previous) === 'unreachable';
      if (wasUnreachable && getConnectionStatus(state) === 'online') sendStoredRequests();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
