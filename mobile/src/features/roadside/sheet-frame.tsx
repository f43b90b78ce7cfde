import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/use-strings';
import { IconButton } from '../../ui/icon-button';
import { KeyboardAvoider } from '../../ui/keyboard-avoider';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radii, spacing, useColors } from '../../ui/theme';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { useScreenReaderFocus } from '../../ui/use-screen-reader-focus';

interface SheetFrameProps extends PropsWithChildren {
  title: string;
  /** Fixed below the content and above the keyboard. */
  footer: ReactNode;
  scrollRef: Ref<ScrollView>;
  onClose: () => void;
}

/**
 * Unlike `Sheet`, its height is fixed, so that no target moves when a position arrives, and a stray
 * tap outside it does not close it.
 */
export function SheetFrame({ title, footer, scrollRef, onClose, children }: SheetFrameProps) {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titleRef = useScreenReaderFocus();
  const sheetStyle = { backgroundColor: colors.background, marginTop: insets.top + spacing.md };
  // A tapped push opens its screen above the sheet, and the back button then belongs to that screen.
  useHardwareBack(onClose, useIsFocused());

  return (
    <View style={{ flex: 1, backgroundColor: colors.scrim }}>
      <KeyboardAvoider>
        <View role="dialog" aria-modal aria-label={title} style={[styles.sheet, sheetStyle]}>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Row justify="space-between" style={styles.header}>
              <Text ref={titleRef} variant="title" role="heading" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            {children}
          </ScrollView>
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        </View>
      </KeyboardAvoider>
      <View style={{ height: insets.bottom, backgroundColor: colors.background }} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  header: { marginRight: -spacing.sm },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
