import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { BookingDetail } from '@vos/domain/booking-detail/contract';
import { FINAL_STAGES } from '@vos/domain/bookings/stages';
import type { DocumentType } from '@vos/domain/documents/requirements';
import { errors } from '@vos/domain/errors';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { getVisibleData, QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { StepBar } from '../../ui/step-bar';
import { Text } from '../../ui/text';
import { useBooking } from '../bookings/queries';
import { PhotoSourceSheet } from './capture/photo-source-sheet';
import { DocumentCard } from './document-card';
import { isForDocument, isWaiting } from './queue/upload-queue';
import { documentStrings } from './strings';
import { useUploadQueueState } from './upload-queue-provider';
import { useDocumentProgress } from './use-document-progress';

function ProgressSummary({ booking }: { booking: BookingDetail }) {
  const t = useStrings(documentStrings);
  const readOnlyText = useStrings(errors.DOCUMENTS_READ_ONLY);
  const { summary } = useDocumentProgress(booking);
  const totalCount = booking.documents.length;
  const approvedCount = booking.documents.filter(({ status }) => status === 'APPROVED').length;

  if (booking.stage === 'CANCELLED') return <Notice text={readOnlyText} />;
  return (
    <Stack gap="sm" aria-live="polite">
      {summary ? <Text variant="heading">{summary}</Text> : null}
      <StepBar stepCount={totalCount} reachedCount={approvedCount} />
      <Text variant="caption" color="muted">
        {t('approvedCount', { approvedCount, totalCount })}
      </Text>
    </Stack>
  );
}

function useNextMissingType(booking: BookingDetail | undefined): DocumentType | undefined {
  const waiting = useUploadQueueState(({ uploads }) => uploads).filter(isWaiting);
  if (!booking || FINAL_STAGES.includes(booking.stage)) return undefined;
  return booking.documents.find(
    ({ type, status }) =>
      status === 'MISSING' && !waiting.some(isForDocument({ bookingId: booking.id, type })),
  )?.type;
}

export function DocumentsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const t = useStrings(documentStrings);
  const navigation = useNavigation();
  const query = useBooking(id);
  const nextType = useNextMissingType(getVisibleData(query));
  const [captureType, setCaptureType] = useState<DocumentType>();

  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={
        nextType && <Button label={t(`add.${nextType}`)} onPress={() => setCaptureType(nextType)} />
      }
    >
      <QueryContent query={query}>
        {(booking) => (
          <>
            <ProgressSummary booking={booking} />
            {booking.documents.map((document) => (
              <DocumentCard
                key={document.type}
                booking={booking}
                document={document}
                onCapture={() => setCaptureType(document.type)}
              />
            ))}
            <Card flush>
              <ListRow
                icon={Eye}
                title={t('viewsTitle')}
                onPress={() => navigation.navigate('DocumentViews', { id })}
              />
            </Card>
          </>
        )}
      </QueryContent>
      {captureType && (
        <PhotoSourceSheet
          target={{ bookingId: id, type: captureType }}
          onClose={() => setCaptureType(undefined)}
        />
      )}
    </Screen>
  );
}
