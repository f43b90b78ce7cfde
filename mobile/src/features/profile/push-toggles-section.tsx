import {
  NOTIFICATION_CATEGORIES,
  type NotificationCategory,
} from '@vos/domain/notifications/categories';
import type { User } from '@vos/domain/profile/contract';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { FailureNotice, Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useWriteBlockedReason } from '../../ui/write-button';
import { useUpdateProfile } from './queries';
import { profileStrings } from './strings';
import { SwitchRow } from './switch-row';

export function PushTogglesSection({ user }: { user: User }) {
  const t = useStrings(profileStrings);
  const blockedReason = useWriteBlockedReason();
  const updateProfile = useUpdateProfile();
  const pendingChanges = updateProfile.isPending ? updateProfile.variables : undefined;
  const mutedCategories = pendingChanges?.mutedCategories ?? user.mutedCategories;

  function toggleCategory(category: NotificationCategory): void {
    updateProfile.mutate({
      mutedCategories: mutedCategories.includes(category)
        ? mutedCategories.filter((other) => other !== category)
        : [...mutedCategories, category],
    });
  }

  return (
    <Section title={t('notifications')}>
      {blockedReason ? <Notice text={blockedReason} /> : null}
      <FailureNotice error={updateProfile.error} />
      <Card flush>
        {NOTIFICATION_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            label={t(`category.${category}`)}
            isOn={!mutedCategories.includes(category)}
            isDisabled={Boolean(blockedReason)}
            onToggle={() => toggleCategory(category)}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted">
        {t('notificationsHint')}
      </Text>
    </Section>
  );
}
