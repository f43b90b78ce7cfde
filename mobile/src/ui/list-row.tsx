import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon, IconBadge, type IconGlyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, spacing, type Tone } from './theme';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, tone, trailing, onPress }: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconBadge glyph={icon} tone={tone} />}
      <Stack fill>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon glyph={ChevronRight} color="muted" />)}
    </Row>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
