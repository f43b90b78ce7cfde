import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/use-strings';
import { IconButton } from './icon-button';
import { KeyboardAvoider } from './keyboard-avoider';
import { Row, Stack } from './layout';
import { OverlayArea } from './screen-overlay';
import { Text } from './text';
import { spacing, useColors } from './theme';
import { useRefreshControl } from './use-refresh-control';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  /** At the header's trailing edge. */
  action?: ReactNode;
  /** Fixed below the content and above the keyboard: the place of the primary action. */
  footer?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
  onRefresh?: () => Promise<unknown>;
  /** False for content that scrolls itself; it then gets no padding either. */
  scrolls?: boolean;
}

/** Owns the header, the safe area, the keyboard and scrolling. */
export function Screen({
  title,
  action,
  footer,
  onBack,
  onRefresh,
  scrolls = true,
  children,
}: ScreenProps) {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const navigation = use(NavigationContext);
  const navigatorType = navigation?.getState().type;
  const goBack = onBack ?? (navigatorType === 'stack' ? () => navigation?.goBack() : undefined);
  const frameStyle = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: navigatorType === 'tab' ? 0 : insets.bottom,
  };

  return (
    <Stack fill style={frameStyle}>
      <KeyboardAvoider>
        <Row
          gap="xs"
          style={[
            styles.header,
            { marginTop: insets.top, paddingLeft: goBack ? spacing.xs : spacing.lg },
          ]}
        >
          {goBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.fill}>
            {title}
          </Text>
          {action}
        </Row>
        <OverlayArea>
          {scrolls ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <Stack fill>{children}</Stack>
          )}
        </OverlayArea>
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.border }]}>{footer}</View>
        ) : null}
      </KeyboardAvoider>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 60, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
