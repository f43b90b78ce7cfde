import type { Booking } from '@vos/domain/bookings/contract';
import { FINAL_STAGES } from '@vos/domain/bookings/stages';
import { buildDeliveryTimeline } from '@vos/domain/bookings/timeline';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Timeline } from '../../ui/timeline';
import { deliveryStrings } from './delivery-strings';
import { StageChip } from './stage-chip';
import { bookingStrings } from './strings';
import { useFormatEstimate } from './use-format-estimate';

export function DeliveryDate({ booking: { stage, stageHistory, etaDate } }: { booking: Booking }) {
  const t = useStrings(bookingStrings);
  const { formatInstant } = useFormatters();
  const formatEstimate = useFormatEstimate();
  const finalEntry = stageHistory.find((entry) => FINAL_STAGES.includes(entry.stage));
  // An imported booking has no time for its final stage.
  if (FINAL_STAGES.includes(stage) && !finalEntry) return <StageChip stage={stage} />;

  return (
    <Stack gap="xs">
      {!finalEntry && <Text color="muted">{t('estimatedDelivery')}</Text>}
      <Text variant="display">
        {finalEntry ? formatInstant(finalEntry.at, 'date') : formatEstimate(etaDate)}
      </Text>
      <StageChip stage={stage} />
    </Stack>
  );
}

export function JourneySection({ booking }: { booking: Booking }) {
  const t = useStrings(deliveryStrings);
  const { formatInstant } = useFormatters();
  const isWaiting = booking.deliveryLegs.length === 0 && !FINAL_STAGES.includes(booking.stage);
  const items = buildDeliveryTimeline(booking).map(({ leg, state, at }) => ({
    title: t(`leg.${leg}`),
    caption: at && formatInstant(at),
    state,
  }));

  return (
    <Section title={t('journey')}>
      {isWaiting && <Text color="muted">{t('notStarted')}</Text>}
      <Card>
        <Timeline items={items} />
      </Card>
    </Section>
  );
}

export function UpdatesSection({ booking }: { booking: Booking }) {
  const t = useStrings(deliveryStrings);
  const { formatInstant } = useFormatters();
  const updates = booking.deliveryUpdates.filter(({ note }) => note !== '');
  if (updates.length === 0) return null;

  return (
    <Section title={t('updates')}>
      <Card flush>
        {updates.map(({ id, note, at }) => (
          <ListRow key={id} title={note} subtitle={formatInstant(at)} />
        ))}
      </Card>
    </Section>
  );
}

export function DateChangesSection({ booking: { etaHistory } }: { booking: Booking }) {
  const t = useStrings(deliveryStrings);
  const { formatInstant } = useFormatters();
  const formatEstimate = useFormatEstimate();
  if (etaHistory.length === 0) return null;

  return (
    <Section title={t('dateChanges')}>
      <Card flush>
        {etaHistory.map(({ etaDate, reason, at }, index) => (
          <ListRow
            key={etaHistory.length - index}
            title={[formatEstimate(etaDate), reason].filter(Boolean).join(' · ')}
            subtitle={t('changedAt', { time: formatInstant(at) })}
          />
        ))}
      </Card>
    </Section>
  );
}
