import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { acceptsAadhaar } from '@vos/domain/documents/requirements';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/use-strings';
import type { LocalImage } from '../../../ports/image-editor';
import { useServices } from '../../../ports/services';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { useUploadQueue } from '../upload-queue-provider';
import { ButtonPair } from './button-pair';
import type { CaptureTarget } from './capture-document';
import { PhotoCanvas } from './photo-canvas';
import { usePhotoFault } from './photo-queries';
import { NO_REDACTION } from './redaction';
import { RedactionControls } from './redaction-controls';
import { RedactionOverlay } from './redaction-overlay';
import { RetakeButton } from './retake-button';
import { captureStrings } from './strings';

/** `image` is already cropped and turned: it is the file that is sent, and boxes refer to it. */
export type Preview = { target: CaptureTarget; image: LocalImage };

export function PreviewScreen({ route }: StaticScreenProps<Preview>) {
  const { target, image } = route.params;
  const t = useStrings(captureStrings);
  const { imageEditor, device } = useServices();
  const navigation = useNavigation();
  const queue = useUploadQueue();
  const fault = usePhotoFault(image, target.type);
  const [redaction, setRedaction] = useState(NO_REDACTION);
  const canRedact = acceptsAadhaar(target.type);

  const submission = useMutation({
    async mutationFn() {
      const upload = { id: device.generateUuid(), ...target, boxes: redaction.boxes };
      await queue.addUpload(upload, await imageEditor.readBytes(image.uri));
    },
    onSuccess: () => navigation.navigate('Documents', { id: target.bookingId }, { pop: true }),
  });

  const footer = (
    <>
      {submission.isError && <Notice tone="error" text={t('saveFailed')} />}
      <ButtonPair>
        <RetakeButton target={target} isPrimary={Boolean(fault)} />
        <Button
          variant={fault ? 'secondary' : 'primary'}
          label={t(fault ? 'uploadAnyway' : 'upload')}
          isBusy={submission.isPending}
          onPress={() => submission.mutate()}
        />
      </ButtonPair>
    </>
  );
  return (
    <Screen title={t('previewTitle')} scrolls={false} footer={footer}>
      <PhotoCanvas image={image}>
        {(frame) =>
          canRedact && (
            <RedactionOverlay frame={frame} redaction={redaction} onChange={setRedaction} />
          )
        }
      </PhotoCanvas>
      <ScrollView
        style={canRedact ? styles.fixedPanel : styles.fittedPanel}
        contentContainerStyle={styles.panelContent}
      >
        {fault && <Notice tone="warning" title={t(`fault.${fault}`)} text={t(`advice.${fault}`)} />}
        {canRedact && <RedactionControls redaction={redaction} onChange={setRedaction} />}
        {!fault && !canRedact && (
          <Text color="muted" align="center">
            {t(target.type === 'PHOTO' ? 'checkPortrait' : 'checkPaper')}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The photo must keep its size when a drag adds the first box and its controls appear.
  fixedPanel: { flex: 1 },
  fittedPanel: { flexGrow: 0, maxHeight: '50%' },
  panelContent: { gap: spacing.md, padding: spacing.lg },
});
