import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Size } from '@vos/domain/documents/box';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState } from 'react';
import { useStrings } from '../../../i18n/use-strings';
import { useServices } from '../../../ports/services';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Notice } from '../../../ui/notice';
import { Skeleton } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ButtonPair } from './button-pair';
import { deleteTemporaryPhotos, type Capture } from './capture-document';
import { CropOverlay } from './crop-overlay';
import { rotateBox, WHOLE_IMAGE } from './edit-box';
import { PhotoCanvas } from './photo-canvas';
import { usePhotoSize } from './photo-queries';
import { preparePhoto } from './prepare-photo';
import { RetakeButton } from './retake-button';
import { captureStrings } from './strings';

function CropEditor({ target, photo, size }: Capture & { size: Size }) {
  const t = useStrings(captureStrings);
  const { imageEditor } = useServices();
  const navigation = useNavigation();
  const [quarterTurns, setQuarterTurns] = useState(0);
  const [crop, setCrop] = useState(WHOLE_IMAGE);
  const source = { ...photo, ...size };
  const preparation = useMutation({
    mutationFn: () => preparePhoto(imageEditor, source, { quarterTurns, crop }),
  });

  function rotatePhoto(): void {
    setQuarterTurns((quarterTurns + 1) % 4);
    setCrop(rotateBox(crop, 1));
  }

  function openPreview(): void {
    preparation.mutate(undefined, {
      onSuccess: (image) => navigation.navigate('DocumentPreview', { target, image }),
    });
  }

  const footer = (
    <>
      {preparation.isError && <Notice tone="error" text={t('saveFailed')} />}
      <Text variant="caption" color="muted" align="center">
        {t('cropHint')}
      </Text>
      <ButtonPair>
        <Button variant="secondary" icon={RotateCw} label={t('rotate')} onPress={rotatePhoto} />
        <Button label={t('next')} isBusy={preparation.isPending} onPress={openPreview} />
      </ButtonPair>
    </>
  );
  return (
    <Screen title={t('cropTitle')} scrolls={false} footer={footer}>
      <PhotoCanvas image={source} quarterTurns={quarterTurns}>
        {(frame) => <CropOverlay crop={crop} frame={frame} onChange={setCrop} />}
      </PhotoCanvas>
    </Screen>
  );
}

export function CropScreen({ route }: StaticScreenProps<Capture>) {
  const { target, photo } = route.params;
  const t = useStrings(captureStrings);
  const services = useServices();
  const { data: size, isError } = usePhotoSize(photo.uri);

  // This screen stays mounted below the preview, so it unmounts only when the capture has ended.
  useEffect(() => () => void deleteTemporaryPhotos(services), [services]);

  if (size) return <CropEditor key={photo.uri} target={target} photo={photo} size={size} />;
  return (
    <Screen title={t('cropTitle')}>
      {isError ? (
        <EmptyState icon={ImageOff} title={t('unreadableTitle')} text={t('unreadableText')}>
          <RetakeButton target={target} isPrimary />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
