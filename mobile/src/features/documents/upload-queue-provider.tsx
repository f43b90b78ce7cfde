import { useEffect, useEffectEvent, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '../../api/context';
import { createRequiredContext } from '../../lib/create-required-context';
import { useCustomerFiles } from '../../storage/customer-files';
import { useReportFailure } from '../crash-reports/use-report-failure';
import { useSendPhoto } from './queries';
import { startUploader } from './queue/start-uploader';
import {
  isWaiting,
  openUploadQueue,
  type UploadQueue,
  type UploadQueueState,
} from './queue/upload-queue';

const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>('UploadQueueContext');
export { useUploadQueue };

/** Sends the signed-in customer's queued photos whenever there is a network, on any screen. */
export function UploadQueueProvider({ children }: PropsWithChildren) {
  const files = useCustomerFiles();
  const queue = useMemo(() => openUploadQueue(files), [files]);
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const sendPhoto = useEffectEvent(useSendPhoto());
  const reportFailure = useEffectEvent(useReportFailure());

  useEffect(() => {
    if (!hasNetwork) return;
    return startUploader(queue, {
      sendPhoto,
      onFailure: (code) => reportFailure('UPLOAD_FAILED', code),
    });
  }, [queue, hasNetwork]);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueueState<Value>(select: (state: UploadQueueState) => Value): Value {
  return useStore(useUploadQueue().store, select);
}

export function useQueuedPhotoCount(): number {
  return useUploadQueueState(({ uploads }) => uploads.filter(isWaiting).length);
}
