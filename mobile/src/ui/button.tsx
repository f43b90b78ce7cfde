import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, radii, spacing, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

interface Appearance {
  background?: ColorName;
  foreground: ColorName;
}

const APPEARANCES = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  text: { foreground: 'accent' },
  destructive: { background: 'errorTint', foreground: 'error' },
  roadside: { background: 'roadside', foreground: 'onRoadside' },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = { background: 'mutedTint', foreground: 'muted' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconGlyph;
  isBusy?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabledReason,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground }: Appearance = disabledReason
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];

  return (
    <Stack gap="xs">
      <Touchable
        role="button"
        aria-busy={isBusy}
        accessibilityHint={disabledReason}
        disabled={isBusy || Boolean(disabledReason)}
        onPress={onPress}
        style={[styles.button, background && { backgroundColor: colors[background] }]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon glyph={icon} color={foreground} />}
        <Text variant="label" color={foreground} align="center">
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="muted" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
