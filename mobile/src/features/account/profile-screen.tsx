import { useStrings } from '../../i18n/use-strings';
import { useServices } from '../../ports/services';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PrivacySection } from '../privacy/privacy-section';
import { DetailsCard } from '../profile/details-card';
import { LanguageSection } from '../profile/language-section';
import { PushTogglesSection } from '../profile/push-toggles-section';
import { useProfile } from '../profile/queries';
import { profileStrings } from '../profile/strings';
import { SignOutButton } from './sign-out-button';
import { accountStrings } from './strings';

export function ProfileScreen() {
  const t = useStrings(accountStrings);
  const title = useStrings(profileStrings)('title');
  const { device } = useServices();
  const query = useProfile();
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(user) => (
          <>
            <DetailsCard user={user} />
            <LanguageSection user={user} />
            <PushTogglesSection user={user} />
          </>
        )}
      </QueryContent>

      <PrivacySection />
      <SignOutButton />
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
