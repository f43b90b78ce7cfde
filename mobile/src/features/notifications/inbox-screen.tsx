import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Notification } from '@vos/domain/notifications/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellDot from 'lucide-react-native/icons/bell-dot';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { WriteButton } from '../../ui/write-button';
import { NotificationSummary } from './notification-summary';
import { useInbox, useMarkRead } from './queries';
import { notificationStrings } from './strings';

function NotificationCard({ notification }: { notification: Notification }) {
  const t = useStrings(notificationStrings);
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const { id, data, isRead, createdAt } = notification;

  function openNotification(): void {
    if (!isRead) markRead.mutate({ id });
    navigation.dispatch(CommonActions.navigate(data.screen, { id: data.id }));
  }

  return (
    <Card onPress={openNotification}>
      <NotificationSummary notification={notification}>
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="caption" color="muted">
            {formatInstant(createdAt)}
          </Text>
          {!isRead && <StatusChip icon={BellDot} tone="accent" label={t('unread')} />}
        </Row>
      </NotificationSummary>
    </Card>
  );
}

function MarkAllReadButton({ newestId }: { newestId: string }) {
  const t = useStrings(notificationStrings);
  const markRead = useMarkRead();
  return (
    <>
      <FailureNotice error={markRead.error} />
      <WriteButton
        variant="secondary"
        label={t('markAllRead')}
        isBusy={markRead.isPending}
        onPress={() => markRead.mutate({ id: newestId, includeOlder: true })}
      />
    </>
  );
}

export function InboxScreen() {
  const t = useStrings(notificationStrings);
  const query = useInbox();
  const notifications = query.data?.pages.flatMap((page) => page.items) ?? [];
  const [newest] = notifications;
  const mayHaveUnread = query.hasNextPage || notifications.some(({ isRead }) => !isRead);
  return (
    <Screen
      title={t('inbox')}
      scrolls={false}
      footer={newest && mayHaveUnread && <MarkAllReadButton newestId={newest.id} />}
    >
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} text={t('emptyText')} />}
      />
    </Screen>
  );
}
