import { compare } from 'compare-versions';
import type { PropsWithChildren } from 'react';
import { useServices } from '../../ports/services';
import { useDeviceState } from '../../storage/device-state';
import { UpdateScreen } from './update-screen';
import { useAppConfigRefresh } from './use-app-config-refresh';

export function VersionGate({ children }: PropsWithChildren) {
  useAppConfigRefresh();
  const { device } = useServices();
  const minimumAppVersion = useDeviceState('minimumAppVersion');
  return compare(device.appVersion, minimumAppVersion, '<') ? <UpdateScreen /> : children;
}
