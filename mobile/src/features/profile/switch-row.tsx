import { StyleSheet } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

/** The label extends the switch's touch target. Screen readers get the switch alone. */
export function SwitchRow({ label, isOn, isDisabled, onToggle }: SwitchRowProps) {
  return (
    <Row style={styles.row}>
      <TouchableRipple
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={onToggle}
        style={styles.label}
      >
        <Text>{label}</Text>
      </TouchableRipple>
      <Switch aria-label={label} value={isOn} disabled={isDisabled} onValueChange={onToggle} />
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
