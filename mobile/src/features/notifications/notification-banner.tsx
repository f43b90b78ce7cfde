import type { NotificationTarget } from '@vos/domain/notifications/target';
import { SECOND_MS } from '@vos/domain/values/duration';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n/use-strings';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { radii, spacing, useColors } from '../../ui/theme';
import { NotificationSummary } from './notification-summary';
import { useMarkRead, useNotification } from './queries';
import { notificationStrings } from './strings';

const DISPLAY_DURATION_MS = 8 * SECOND_MS;

interface NotificationBannerProps {
  id: string;
  onOpen: (target: NotificationTarget) => void;
  onClose: () => void;
}

/** Floats over the screen, so that nothing moves under the customer's finger. */
export function NotificationBanner({ id, onOpen, onClose }: NotificationBannerProps) {
  const t = useStrings(notificationStrings);
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const markRead = useMarkRead();
  const notification = useNotification(id).data;
  const closeBanner = useEffectEvent(onClose);

  useEffect(() => {
    if (!notification) return;
    AccessibilityInfo.announceForAccessibility(`${notification.title}. ${notification.body}`);
    const timer = setTimeout(() => closeBanner(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Row
      role="region"
      aria-label={t('banner')}
      align="flex-start"
      style={[styles.banner, { top, backgroundColor: colors.surface, borderColor: colors.accent }]}
    >
      <TouchableRipple
        role="link"
        style={styles.content}
        onPress={() => {
          markRead.mutate({ id });
          onOpen(notification.data);
          onClose();
        }}
      >
        <NotificationSummary notification={notification} />
      </TouchableRipple>
      <IconButton icon={X} label={t('dismiss')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  content: { flex: 1, padding: spacing.md, paddingRight: 0 },
});
