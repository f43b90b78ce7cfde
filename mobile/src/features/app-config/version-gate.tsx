import type { PropsWithChildren } from 'react';
import { useAppConfigRefresh } from './use-app-config-refresh';

export function VersionGate({ children }: PropsWithChildren) {
  useAppConfigRefresh();
  return children;
}
