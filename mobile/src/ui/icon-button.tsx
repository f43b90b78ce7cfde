import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { MIN_TOUCH_SIZE } from './theme';
import { Touchable } from './touchable';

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
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <Icon glyph={icon} size={24} />
    </Touchable>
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
