import { useCaptureRecovery } from '../features/documents/use-capture-recovery';
import { useHome } from '../features/home/queries';
import { useProfileLanguage } from '../features/profile/use-profile-language';
import { usePushRegistration } from '../features/push/use-push-registration';
import { RoadsideSheetProvider } from '../features/roadside/sheet-provider';
import { useHasIdled } from '../ui/deferred';
import { TabNavigator } from './tab-navigator';

/** Mounted for the whole session, so it also hosts the hooks that run once per launch. */
export function MainScreen() {
  const home = useHome().data;
  // The other tabs render in advance, but after Home's pictures and the roadside sheet.
  const rendersAllTabs = useHasIdled();
  useProfileLanguage();
  usePushRegistration();
  useCaptureRecovery();

  return (
    <RoadsideSheetProvider home={home}>
      <TabNavigator rendersAllTabs={rendersAllTabs} />
    </RoadsideSheetProvider>
  );
}
