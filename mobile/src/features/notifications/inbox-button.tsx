import { useNavigation } from '@react-navigation/native';
import type { Home } from '@vos/domain/home/contract';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { IconButton } from '../../ui/icon-button';
import { spacing, useColors } from '../../ui/theme';
import { notificationStrings } from './strings';

export function InboxButton({ home }: { home: Home | undefined }) {
  const t = useStrings(notificationStrings);
  const colors = useColors();
  const navigation = useNavigation();
  const hasUnread = home?.hasUnreadNotifications;
  const markColors = { backgroundColor: colors.accent, borderColor: colors.background };
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t(hasUnread ? 'inboxWithUnread' : 'inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {hasUnread && <View style={[styles.unreadMark, markColors]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 15,
    height: 15,
    borderRadius: 8,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});
