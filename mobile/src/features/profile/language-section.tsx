import type { User } from '@vos/domain/profile/contract';
import type { Language } from '@vos/domain/values/language';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/use-strings';
import { useDeviceStore } from '../../storage/device-state';
import { LanguagePicker } from '../../ui/language-picker';
import { FailureNotice, Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useWriteBlockedReason } from '../../ui/write-button';
import { useUpdateProfile } from './queries';

export function LanguageSection({ user }: { user: User }) {
  const t = useStrings(commonStrings);
  const deviceStore = useDeviceStore();
  const blockedReason = useWriteBlockedReason();
  const updateProfile = useUpdateProfile();

  function changeLanguage(language: Language): void {
    deviceStore.setState({ language });
    updateProfile.mutate(
      { language },
      { onError: () => deviceStore.setState({ language: user.language }) },
    );
  }

  return (
    <Section title={t('language')}>
      {blockedReason ? (
        <Notice text={blockedReason} />
      ) : (
        <LanguagePicker onChange={changeLanguage} />
      )}
      <FailureNotice error={updateProfile.error} />
    </Section>
  );
}
