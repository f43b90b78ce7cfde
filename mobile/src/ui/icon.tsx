import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type ColorName, type Tone } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps) {
  return <Glyph color={useColors()[color]} size={size} strokeWidth={1.9} style={styles.icon} />;
});

export function IconBadge({
  glyph,
  tone = 'accent',
  size = 40,
}: {
  glyph: IconGlyph;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[{ width: size, height: size, backgroundColor }, styles.badge]}>
      <Icon glyph={glyph} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  badge: { borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
});
