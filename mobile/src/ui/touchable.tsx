import type { PropsWithChildren } from 'react';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { useColors } from './theme';

interface TouchableProps
  extends PropsWithChildren, Omit<TouchableRippleProps, 'children' | 'onPress'> {
  onPress: () => void;
}

/**
 * Anything that can be tapped. `TouchableRipple` accepts exactly one child, hence the fragment, and
 * computes on every render the colours that it is not given.
 */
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
