import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { MIN_TOUCH_SIZE, radii, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps extends PropsWithChildren {
  isSelected: boolean;
  onSelect: () => void;
  /** For screen readers, where the visible content is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** One option of a `radiogroup`. */
export function Choice({ isSelected, onSelect, label, style, children }: ChoiceProps) {
  const colors = useColors();
  const stateStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onSelect}
      style={[styles.choice, stateStyle, style]}
    >
      {children}
    </Touchable>
  );
}

export function ChoiceMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon glyph={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'outline'} />
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
});
