import type { BookingDetail } from '@vos/domain/booking-detail/contract';
import type { DocumentRequirement } from '@vos/domain/documents/contract';
import { findUploadRefusal, type DocumentType } from '@vos/domain/documents/requirements';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { StatusChip, type StatusAppearance } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { RefusalNote, RejectionNote, SendingNote, WaitingNote } from './document-notes';
import { isForDocument, isWaiting } from './queue/upload-queue';
import { documentStrings } from './strings';
import { useUploadQueueState } from './upload-queue-provider';

const APPEARANCES = {
  MISSING: { icon: CircleDashed, tone: 'muted' },
  WAITING: { icon: CloudOff, tone: 'warning' },
  SENDING: { icon: CloudUpload, tone: 'accent' },
  UPLOADED: { icon: Clock, tone: 'accent' },
  APPROVED: { icon: CircleCheck, tone: 'success' },
  REJECTED: { icon: CircleAlert, tone: 'error' },
} satisfies Record<string, StatusAppearance>;

interface DescriptionProps {
  type: DocumentType;
  status: keyof typeof APPEARANCES;
  onPress: (() => void) | undefined;
}

function Description({ type, status, onPress }: DescriptionProps) {
  const t = useStrings(documentStrings);
  const content = (
    <Stack gap="sm" style={styles.description}>
      <Row gap="md">
        <Stack fill gap="xs">
          <Text variant="heading">{t(`name.${type}`)}</Text>
          <StatusChip label={t(`status.${status}`)} {...APPEARANCES[status]} />
        </Stack>
        {onPress && <IconBadge glyph={Camera} size={48} />}
      </Row>
      <Stack>
        {onPress && <Text>{t(`papers.${type}`)}</Text>}
        <Text variant="caption" color="muted">
          {t(`purpose.${type}`)}
        </Text>
      </Stack>
    </Stack>
  );

  if (!onPress) return content;
  return (
    <Touchable role="button" onPress={onPress}>
      {content}
    </Touchable>
  );
}

interface DocumentCardProps {
  booking: BookingDetail;
  document: DocumentRequirement;
  onCapture: () => void;
}

export function DocumentCard({ booking, document, onCapture }: DocumentCardProps) {
  const { type, rejectReason } = document;
  const upload = useUploadQueueState(({ uploads }) =>
    uploads.find(isForDocument({ bookingId: booking.id, type })),
  );
  const transfer = useUploadQueueState((state) =>
    state.transfer?.id === upload?.id ? state.transfer : undefined,
  );

  const queueStatus = transfer ? 'SENDING' : 'WAITING';
  const status = upload && isWaiting(upload) ? queueStatus : document.status;
  const canCapture = !transfer && !findUploadRefusal(booking.stage, document.status);
  const startCapture = canCapture ? onCapture : undefined;

  return (
    <Card flush>
      <Description type={type} status={status} onPress={startCapture} />
      {upload?.refusalCode && <RefusalNote uploadId={upload.id} code={upload.refusalCode} />}
      {transfer && <SendingNote fraction={transfer.fraction} />}
      {status === 'WAITING' && <WaitingNote onReplace={startCapture} />}
      {status === 'REJECTED' && (
        <RejectionNote reason={rejectReason ?? ''} onReupload={startCapture} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ description: { padding: spacing.lg } });
