import type { PropsWithChildren } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from './theme';

interface TouchableProps
  extends PropsWithChildren, Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. A press shows as a ripple on Android, and dims it elsewhere. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const rippleColor = useColors().pressed;
  // With a style function, `Pressable` renders on every press, which the native ripple does not need.
  const pressableStyle: PressableProps['style'] =
    Platform.OS === 'android'
      ? [styles.clipped, style]
      : ({ pressed }) => [style, pressed && styles.dimmed];

  return (
    <Pressable
      {...props}
      android_ripple={{ color: rippleColor, foreground: true }}
      style={pressableStyle}
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the ripple inside rounded corners.
  clipped: { overflow: 'hidden' },
  dimmed: { opacity: 0.6 },
});
