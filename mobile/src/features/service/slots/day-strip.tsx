import type { DayAvailability } from '@vos/domain/service/availability';
import type { IsoDate } from '@vos/domain/values/india-time';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters';
import { useStrings } from '../../../i18n/use-strings';
import { Choice } from '../../../ui/choice';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { slotStrings } from './strings';

const STATUS_COLORS = { OPEN: 'success', FULL: 'warning', CLOSED: 'muted' } as const;

interface DayStripProps {
  days: DayAvailability[];
  selectedDay: IsoDate;
  onSelect: (day: IsoDate) => void;
}

export function DayStrip({ days, selectedDay, onSelect }: DayStripProps) {
  const t = useStrings(slotStrings);
  const { formatDate } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);

  function scrollIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const previousDayX = layout.x - spacing.sm - layout.width;
    scrollRef.current?.scrollTo({ x: Math.max(0, previousDayX - spacing.lg), animated: false });
  }

  return (
    <ScrollView ref={scrollRef} horizontal style={styles.scroller}>
      <Row role="radiogroup" aria-label={t('date')} gap="sm" style={styles.days}>
        {days.map(({ day, status, slotStarts }) => {
          const statusText = t(`day.${status}`, { slotCount: slotStarts.length });
          return (
            <View key={day} onLayout={(event) => day === selectedDay && scrollIntoView(event)}>
              <Choice
                label={`${formatDate(day, 'weekdayDate')}, ${statusText}`}
                isSelected={day === selectedDay}
                onSelect={() => onSelect(day)}
                style={styles.day}
              >
                <Stack align="center">
                  <Text variant="caption" color="muted">
                    {formatDate(day, 'weekday')}
                  </Text>
                  <Text variant="title" color={status === 'OPEN' ? 'text' : 'muted'}>
                    {formatDate(day, 'dayOfMonth')}
                  </Text>
                  <Text variant="tag" color={STATUS_COLORS[status]}>
                    {statusText}
                  </Text>
                </Stack>
              </Choice>
            </View>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  days: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: { minWidth: 72 },
});
