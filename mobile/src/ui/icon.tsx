import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName, type Tone } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or its button's label, carries the meaning. */
export function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}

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
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} color={tone} size={size / 2} />
    </View>
  );
}
