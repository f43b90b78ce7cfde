import type { PropsWithChildren } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useColors } from './theme';

interface TouchableProps
  extends PropsWithChildren, Omit<TouchableRippleProps, 'children' | 'onPress'> {
  onPress: () => void;
}

/** Anything that can be tapped. Without the two colours, Paper computes them on every render. */
export function Touchable({ onPress, children, ...props }: TouchableProps) {
  const { pressed } = useColors();
  return (
    <TouchableRipple
      {...props}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
