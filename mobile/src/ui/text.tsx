import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colorStyle = { color: useColors()[color] };
  return (
    <NativeText
      {...props}
      style={[colorStyle, styles.text, typeScale[variant], align && styles[align], style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
