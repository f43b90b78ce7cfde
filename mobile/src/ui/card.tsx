import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radii, spacing, useColors } from './theme';

interface CardProps extends PropsWithChildren {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** Removes the padding, for content that has its own, such as `ListRow`. */
  flush?: boolean;
}

export function Card({ children, onPress, flush }: CardProps) {
  const style = [styles.card, { backgroundColor: useColors().surface }];
  const content = <View style={!flush && styles.content}>{children}</View>;

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <TouchableRipple role="button" onPress={() => onPress()} borderless style={style}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  content: { padding: spacing.lg, gap: spacing.md },
});
