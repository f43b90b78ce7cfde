import { groupSlotsByDay } from '@vos/domain/service/availability';
import type { CentreSlots, ServiceCentre } from '@vos/domain/service/schemas';
import { MINUTE_MS } from '@vos/domain/values/duration';
import type { IsoDate } from '@vos/domain/values/india-time';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../../api/use-server-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { useStrings } from '../../../i18n/use-strings';
import { CallButton } from '../../../ui/call-button';
import { Choice } from '../../../ui/choice';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { serviceStrings } from '../strings';
import { DayStrip } from './day-strip';
import { FullDay } from './full-day';
import { slotStrings } from './strings';

interface Selection {
  selectedStart: string | undefined;
  onSelect: (slotStart: string) => void;
}

function TimeChoices({
  slotStarts,
  selectedStart,
  onSelect,
}: Selection & { slotStarts: string[] }) {
  const t = useStrings(slotStrings);
  const { formatInstant } = useFormatters();
  return (
    <Row role="radiogroup" aria-label={t('time')} gap="sm" wrap>
      {slotStarts.map((start) => (
        <Choice
          key={start}
          isSelected={start === selectedStart}
          onSelect={() => onSelect(start)}
          style={styles.time}
        >
          <Text variant="label" align="center">
            {formatInstant(start, 'time')}
          </Text>
        </Choice>
      ))}
    </Row>
  );
}

interface SlotPickerProps extends Selection {
  slots: CentreSlots;
  centre: ServiceCentre;
  vehicleId: string;
  /** Defaults to the earliest day that has room. */
  initialDay?: IsoDate;
}

export function SlotPicker({
  slots,
  centre,
  vehicleId,
  initialDay,
  ...selection
}: SlotPickerProps) {
  const t = useStrings(slotStrings);
  const callLabel = useStrings(serviceStrings)('callCentre');
  const { formatDate } = useFormatters();
  const [chosenDay, setChosenDay] = useState(initialDay);
  const days = groupSlotsByDay(slots, useServerTime(MINUTE_MS));
  const shownDay =
    days.find(({ day }) => day === chosenDay) ??
    days.find(({ status }) => status === 'OPEN') ??
    days.find(({ status }) => status === 'FULL');

  if (!shownDay) {
    return (
      <EmptyState icon={CalendarX} title={t('noSlotsTitle')} text={t('noSlotsText')}>
        <CallButton number={centre.phone} label={callLabel} />
      </EmptyState>
    );
  }

  const { day, status, slotStarts } = shownDay;
  return (
    <>
      <DayStrip days={days} selectedDay={day} onSelect={setChosenDay} />
      <Text variant="heading" role="heading">
        {formatDate(day, 'weekdayDate')}
      </Text>
      {status === 'OPEN' && <TimeChoices slotStarts={slotStarts} {...selection} />}
      {status === 'CLOSED' && <Notice text={t('closedText')} />}
      {status === 'FULL' && (
        <FullDay
          key={day}
          day={day}
          centreId={centre.id}
          vehicleId={vehicleId}
          entries={slots.waitingListEntries}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { minWidth: '31%', paddingHorizontal: spacing.xs } });
