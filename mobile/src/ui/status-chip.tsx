import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radii, spacing, useColors, type Tone } from './theme';

export interface StatusAppearance {
  icon: IconGlyph;
  tone: Tone;
}

export function StatusChip({ label, icon, tone }: StatusAppearance & { label: string }) {
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Icon glyph={icon} color={tone} size={15} />
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
});
