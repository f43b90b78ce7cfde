import type { Notification } from '@vos/domain/notifications/contract';
import type { NotificationTarget } from '@vos/domain/notifications/target';
import { SECOND_MS } from '@vos/domain/values/duration';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { ScreenOverlayContext } from '../../ui/screen-overlay';
import { radii, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { NotificationSummary } from './notification-summary';
import { useMarkRead, useNotification } from './queries';
import { notificationStrings } from './strings';

const DISPLAY_DURATION_MS = 8 * SECOND_MS;

interface BannerActions {
  onOpen: (target: NotificationTarget) => void;
  onClose: () => void;
}

function NotificationBanner({
  notification,
  onOpen,
  onClose,
}: BannerActions & { notification: Notification }) {
  const t = useStrings(notificationStrings);
  const colors = useColors();
  const markRead = useMarkRead();

  return (
    <Row
      role="region"
      aria-label={t('banner')}
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors.accent }]}
    >
      <Touchable
        role="link"
        style={styles.content}
        onPress={() => {
          markRead.mutate({ id: notification.id });
          onOpen(notification.data);
          onClose();
        }}
      >
        <NotificationSummary notification={notification} />
      </Touchable>
      <IconButton icon={X} label={t('dismiss')} onPress={onClose} />
    </Row>
  );
}

/** Floats notification `id` over the focused screen, so that nothing moves under the customer's finger. */
export function NotificationBannerProvider({
  id,
  onOpen,
  onClose,
  children,
}: PropsWithChildren<BannerActions & { id: string | undefined }>) {
  const notification = useNotification(id).data;
  const closeBanner = useEffectEvent(onClose);

  useEffect(() => {
    if (!notification) return;
    AccessibilityInfo.announceForAccessibility(`${notification.title}. ${notification.body}`);
    const timer = setTimeout(() => closeBanner(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  const banner = notification && (
    <NotificationBanner notification={notification} onOpen={onOpen} onClose={onClose} />
  );
  return <ScreenOverlayContext value={banner}>{children}</ScreenOverlayContext>;
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1.5, borderRadius: radii.card, overflow: 'hidden' },
  content: { flex: 1, padding: spacing.md, paddingRight: 0 },
});
