import { SECOND_MS } from '@vos/domain/values/duration';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { ignoreError } from '../lib/ignore-error';
import type { Network } from '../ports/network';

const DISCONNECTED_POLL_INTERVAL_MS = 2 * SECOND_MS;

export const phoneNetwork: Network = {
  subscribeToState(listener) {
    let hasNetwork = true;

    function reportState({ isConnected }: NetworkState): void {
      // An unknown state counts as connected, so that requests are at least tried.
      hasNetwork = isConnected !== false;
      listener(hasNetwork);
    }
    const readState = () => void getNetworkStateAsync().then(reportState, ignoreError);

    readState();
    // A suspended app misses network events.
    const subscriptions = [
      addNetworkStateListener(reportState),
      AppState.addEventListener('change', readState),
    ];
    // Android reports no network while it blocks a background app's data, and expo-network emits no
    // event when the block ends.
    const timer = setInterval(() => {
      if (!hasNetwork) readState();
    }, DISCONNECTED_POLL_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
