import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, type IconGlyph } from './icon';
import { MIN_TOUCH_SIZE } from './theme';

export function IconButton({
  icon,
  label,
  onPress,
}: {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
}) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      borderless
      style={styles.button}
    >
      <Icon glyph={icon} size={24} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
