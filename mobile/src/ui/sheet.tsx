import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/use-strings';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { radii, spacing, useColors } from './theme';

/** A modal bottom sheet for a choice or a confirmation, open while it is rendered. */
export function Sheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>) {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: 'auto',
    maxHeight: '90%',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  header: { marginRight: -spacing.sm },
  content: { padding: spacing.lg, gap: spacing.md },
});
