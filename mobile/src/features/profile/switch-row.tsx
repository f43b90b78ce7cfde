import { StyleSheet, Switch } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

/** The label extends the switch's touch target. Screen readers get the switch alone. */
export function SwitchRow({ label, isOn, isDisabled, onToggle }: SwitchRowProps) {
  const colors = useColors();
  // Only react-native-web reads `activeThumbColor`, and its default is green.
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <Row style={styles.row}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={onToggle}
        style={styles.label}
      >
        <Text>{label}</Text>
      </Touchable>
      <Switch
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onToggle}
        trackColor={{ false: colors.outline, true: isDisabled ? colors.muted : colors.accent }}
        {...thumbColors}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.lg },
  label: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
