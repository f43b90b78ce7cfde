import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { ignoreError } from '../../lib/ignore-error';
import { useServices } from '../../ports/services';
import { useCustomerFiles } from '../../storage/customer-files';
import { recoverCapture, type Capture } from './capture/capture-document';

/** Called once inside the navigator. Resumes a capture during which Android killed the app. */
export function useCaptureRecovery(): void {
  const services = useServices();
  const files = useCustomerFiles();
  const navigation = useNavigation();

  const resumeCapture = useEffectEvent((capture: Capture | undefined) => {
    if (!capture) return;
    navigation.navigate('Documents', { id: capture.target.bookingId });
    navigation.navigate('DocumentCrop', capture);
  });

  useEffect(() => {
    recoverCapture(services, files).then(resumeCapture, ignoreError);
  }, [services, files]);
}
