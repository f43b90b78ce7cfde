import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** Removes the padding, for content that has its own, such as `ListRow`. */
  flush?: boolean;
}

export function Card({ children, onPress, flush }: CardProps) {
  const style = [styles.card, !flush && styles.padded, { backgroundColor: useColors().surface }];

  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable role="button" onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
