import { createStore, type StoreApi } from 'zustand';

export interface Connection {
  hasNetwork: boolean;
  /** False from a request that got no verdict until one that does. */
  isServerReachable: boolean;
  isSocketOpen: boolean;
}

export type ConnectionStore = StoreApi<Connection>;
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export function createConnectionStore(): ConnectionStore {
  return createStore<Connection>(() => ({
    hasNetwork: true,
    isServerReachable: true,
    isSocketOpen: false,
  }));
}

export function getConnectionStatus({
  hasNetwork,
  isServerReachable,
}: Connection): ConnectionStatus {
  if (!hasNetwork) return 'offline';
  return isServerReachable ? 'online' : 'unreachable';
}
