import { FINAL_STAGES, ORDER_STAGES } from '@vos/domain/bookings/stages';
import type { Home } from '@vos/domain/home/contract';
import { useStrings } from '../../i18n/use-strings';
import { Stack } from '../../ui/layout';
import { StepBar } from '../../ui/step-bar';
import { Text } from '../../ui/text';
import { bookingStrings } from '../bookings/strings';
import { useFormatEstimate } from '../bookings/use-format-estimate';
import { useDocumentProgress } from '../documents/use-document-progress';

/** How far the order is, what happens next and who acts. */
export function NextStep({ booking }: { booking: Home['bookings'][number] }) {
  const t = useStrings(bookingStrings);
  const formatEstimate = useFormatEstimate();
  const documents = useDocumentProgress(booking);
  const isBeforeAllotment = booking.stage === 'BOOKED' || booking.stage === 'DOCUMENTS';
  const isWaitingOnDocuments =
    documents.needsAction || (isBeforeAllotment && !documents.isComplete);
  const reachedCount = ORDER_STAGES.findIndex((stage) => stage === booking.stage) + 1;

  return (
    <Stack gap="md">
      {reachedCount > 0 && <StepBar stepCount={ORDER_STAGES.length} reachedCount={reachedCount} />}
      <Stack>
        <Text variant="heading">
          {(isWaitingOnDocuments ? documents.summary : undefined) ?? t(`next.${booking.stage}`)}
        </Text>
        {!FINAL_STAGES.includes(booking.stage) && (
          <Text color="muted">
            {t('estimatedDelivery')}: {formatEstimate(booking.etaDate)}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
