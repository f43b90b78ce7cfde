import { errors, type ErrorCode } from '@vos/domain/errors';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { ignoreError } from '../../lib/ignore-error';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { documentStrings } from './strings';
import { useUploadQueue } from './upload-queue-provider';

export function RejectionNote({ reason, onReupload }: { reason: string; onReupload?: () => void }) {
  const t = useStrings(documentStrings);
  return (
    <View style={styles.note}>
      <Notice tone="error" title={t('rejectionTitle')} text={reason} />
      {onReupload && <Button label={t('reupload')} onPress={onReupload} />}
    </View>
  );
}

export function WaitingNote({ onReplace }: { onReplace?: () => void }) {
  const t = useStrings(documentStrings);
  return (
    <View style={styles.note}>
      <Notice text={t('waiting')} />
      {onReplace && <Button variant="secondary" label={t('replace')} onPress={onReplace} />}
    </View>
  );
}

export function SendingNote({ fraction }: { fraction: number }) {
  const t = useStrings(documentStrings);
  const colors = useColors();
  // The last byte is counted before the server has it, so the bar stays short of its end.
  const percent = Math.round(fraction * 95);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('status.SENDING')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.note}
    >
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.accent }} />
      </View>
      <Text variant="tag">{percent}%</Text>
    </Row>
  );
}

export function RefusalNote({ uploadId, code }: { uploadId: string; code: ErrorCode }) {
  const t = useStrings(documentStrings);
  const reason = useStrings(errors[code]);
  const queue = useUploadQueue();
  return (
    <View style={styles.note}>
      <Notice tone="error" title={t('refusedTitle')} text={reason} />
      <Button
        variant="secondary"
        label={t('dismiss')}
        onPress={() => void queue.removeUpload(uploadId).catch(ignoreError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden' },
});
