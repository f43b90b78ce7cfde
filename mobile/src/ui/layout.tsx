import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap, align, justify, fill, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        gap && gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create({
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
});

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
