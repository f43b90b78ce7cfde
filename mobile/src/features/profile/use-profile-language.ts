import { useEffect } from 'react';
import { useDeviceStore } from '../../storage/device-state';
import { useProfile } from './queries';

/** Fetches `/me` at launch, and shows the app in the language saved there. */
export function useProfileLanguage(): void {
  const deviceStore = useDeviceStore();
  const language = useProfile().data?.language;

  useEffect(() => {
    if (language) deviceStore.setState({ language });
  }, [deviceStore, language]);
}
