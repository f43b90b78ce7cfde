import type { CoverSegment } from '@vos/domain/warranty/timeline';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { warrantyStrings } from './strings';

const BAR_HEIGHT = 12;
const MARKER_SIZE = 20;

function useSegmentStyle({ kind, hasEnded }: CoverSegment) {
  const colors = useColors();
  if (kind === 'offered') return [styles.offered, { borderColor: colors.outline }];
  const color = kind === 'standard' ? colors.accent : colors.success;
  return { backgroundColor: hasEnded ? colors.outline : color };
}

function TodayMarker({ fraction }: { fraction: number }) {
  const t = useStrings(warrantyStrings);
  const colors = useColors();
  return (
    <Row style={styles.markerRow}>
      <View style={{ flex: fraction }} />
      <Stack align="center">
        <Text variant="tag" maxFontSizeMultiplier={1.4}>
          {t('today')}
        </Text>
        <View
          style={[styles.marker, { backgroundColor: colors.surface, borderColor: colors.text }]}
        />
      </Stack>
      <View style={{ flex: 1 - fraction }} />
    </Row>
  );
}

function SegmentBar({ segment }: { segment: CoverSegment }) {
  return (
    <View style={{ flex: segment.dayCount }}>
      {segment.todayFraction !== undefined && <TodayMarker fraction={segment.todayFraction} />}
      <View style={[styles.bar, useSegmentStyle(segment)]} />
    </View>
  );
}

function SegmentLegend({ segment }: { segment: CoverSegment }) {
  const t = useStrings(warrantyStrings);
  const { formatDate, formatKilometres } = useFormatters();
  const { kind, hasEnded, kmLimit } = segment;
  const endsOn = formatDate(segment.endsOn);

  return (
    <Row accessible gap="md">
      <View style={[styles.bar, styles.swatch, useSegmentStyle(segment)]} />
      {kind === 'offered' ? (
        <Text color="muted">{t('extendable', { date: endsOn })}</Text>
      ) : (
        <Stack fill>
          <Text variant="label">{hasEnded ? `${t(kind)} · ${t('ended')}` : t(kind)}</Text>
          <Text variant="caption" color="muted">
            {t('period', { startsOn: formatDate(segment.startsOn), endsOn })}
          </Text>
          <Text variant="caption" color="muted">
            {t('upTo', { distance: formatKilometres(kmLimit) })}
          </Text>
        </Stack>
      )}
    </Row>
  );
}

/** The bars are drawn to scale. Screen readers skip them, since the legend says the same. */
export function CoverTimeline({ segments }: { segments: CoverSegment[] }) {
  return (
    <Card>
      <Row aria-hidden align="flex-end" gap="xs" style={styles.bars}>
        {segments.map((segment) => (
          <SegmentBar key={segment.kind} segment={segment} />
        ))}
      </Row>
      {segments.map((segment) => (
        <SegmentLegend key={segment.kind} segment={segment} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { marginBottom: spacing.sm },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  swatch: { width: BAR_HEIGHT },
  offered: { borderWidth: 1.5, borderStyle: 'dashed' },
  markerRow: { zIndex: 1, marginBottom: -(MARKER_SIZE + BAR_HEIGHT) / 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
  },
});
