import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useColors, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        typeScale[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
