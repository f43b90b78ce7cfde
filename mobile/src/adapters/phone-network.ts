import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { ignoreError } from '../lib/ignore-error';
import type { Network } from '../ports/network';

export const phoneNetwork: Network = {
  subscribeToState(listener) {
    // An unknown state counts as connected, so that requests are at least tried.
    const reportState = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    const readState = () => void getNetworkStateAsync().then(reportState, ignoreError);

    readState();
    // A suspended app misses network events.
    const subscriptions = [
      addNetworkStateListener(reportState),
      AppState.addEventListener('change', readState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
