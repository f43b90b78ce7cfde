import type { PropsWithChildren } from 'react';
import { useCaptureRecovery } from '../features/documents/use-capture-recovery';
import { useHome } from '../features/home/queries';
import { useProfileLanguage } from '../features/profile/use-profile-language';
import { usePushRegistration } from '../features/push/use-push-registration';
import { RoadsideSheetProvider } from '../features/roadside/sheet-provider';
import { TabNavigator } from './tab-navigator';

/** A component, so that a change of its data or connection state renders no tab. */
function SessionScope({ children }: PropsWithChildren) {
  useProfileLanguage();
  usePushRegistration();
  useCaptureRecovery();
  return <RoadsideSheetProvider home={useHome().data}>{children}</RoadsideSheetProvider>;
}

/** The bottom of the stack. It is mounted for the whole session, so it hosts the hooks that run once per launch. */
export function MainScreen() {
  return (
    <SessionScope>
      <TabNavigator />
    </SessionScope>
  );
}
