import { useStore } from 'zustand';
import { createRequiredContext } from '../lib/create-required-context';
import {
  getConnectionStatus,
  type Connection,
  type ConnectionStatus,
  type ConnectionStore,
} from './connection';
import type { ApiClient } from './create-api-client';

/** Holds the customer's token while one is signed in, and none before. */
export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');

const [ConnectionContext, useConnectionStore] =
  createRequiredContext<ConnectionStore>('ConnectionContext');
export { ConnectionContext };

export function useConnection<Value>(select: (connection: Connection) => Value): Value {
  return useStore(useConnectionStore(), select);
}

export function useConnectionStatus(): ConnectionStatus {
  return useConnection(getConnectionStatus);
}
