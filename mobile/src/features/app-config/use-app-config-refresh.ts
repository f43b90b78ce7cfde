import { useEffect } from 'react';
import { useApi, useConnectionStatus } from '../../api/context';
import { ignoreError } from '../../lib/ignore-error';
import { useDeviceStore } from '../../storage/device-state';

/** Saves the server's helpline and minimum app version at launch and after each outage. */
export function useAppConfigRefresh(): void {
  const api = useApi();
  const deviceStore = useDeviceStore();
  const isOnline = useConnectionStatus() === 'online';

  useEffect(() => {
    if (isOnline)
      api
        .callRoute('GET /app-config', {})
        .then((config) => deviceStore.setState(config), ignoreError);
  }, [api, deviceStore, isOnline]);
}
