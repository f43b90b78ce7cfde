import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/use-strings';
import { ignoreError } from '../../../lib/ignore-error';
import type { PhotoSource } from '../../../ports/camera';
import { useServices } from '../../../ports/services';
import { useCustomerFiles } from '../../../storage/customer-files';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { documentStrings } from '../strings';
import { captureDocument, type CaptureTarget } from './capture-document';
import { captureStrings } from './strings';

interface PhotoSourceSheetProps {
  target: CaptureTarget;
  onClose: () => void;
}

/** Gets a photo from the camera or the gallery, and leads on to cropping it. */
export function PhotoSourceSheet({ target, onClose }: PhotoSourceSheetProps) {
  const t = useStrings(captureStrings);
  const title = useStrings(documentStrings)(`name.${target.type}`);
  const settingsLabel = useStrings(commonStrings)('openSettings');
  const services = useServices();
  const files = useCustomerFiles();
  const navigation = useNavigation();
  const isPortrait = target.type === 'PHOTO';

  const capture = useMutation({
    mutationFn: (source: PhotoSource) => captureDocument(services, files, target, source),
    onSuccess(result) {
      if (result.status !== 'captured') return;
      onClose();
      navigation.navigate('DocumentCrop', { target, photo: result.photo }, { pop: true });
    },
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{t(isPortrait ? 'portraitTip' : 'paperTip')}</Text>
      {capture.isError && <Notice tone="error" text={t('captureFailed')} />}
      {capture.data?.status === 'denied' && (
        <>
          <Notice tone="warning" text={t('cameraDenied')} />
          <Button
            variant="secondary"
            label={settingsLabel}
            onPress={() => void services.launcher.openSettings().catch(ignoreError)}
          />
        </>
      )}
      <Button
        icon={Camera}
        label={t('takePhoto')}
        isBusy={capture.isPending}
        onPress={() => capture.mutate(isPortrait ? 'frontCamera' : 'backCamera')}
      />
      <Button
        variant="secondary"
        icon={Images}
        label={t('openGallery')}
        isBusy={capture.isPending}
        onPress={() => capture.mutate('gallery')}
      />
    </Sheet>
  );
}
