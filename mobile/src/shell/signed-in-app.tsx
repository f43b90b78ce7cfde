import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ApiContext } from '../api/context';
import type { ApiEnvironment } from '../api/create-api-client';
import { startSync } from '../api/start-sync';
import type { Session } from '../features/auth/session-manager';
import { UploadQueueProvider } from '../features/documents/upload-queue-provider';
import { NotificationBannerProvider } from '../features/notifications/notification-banner';
import { DetailPrefetcher } from '../features/offline/detail-prefetcher';
import { CustomerFilesContext } from '../storage/customer-files';
import { RootNavigator } from './root-navigator';
import type { PendingTarget } from './use-pending-target';

interface SignedInAppProps extends PendingTarget {
  session: Session;
  environment: ApiEnvironment;
}

export function SignedInApp({ session, environment, target, setTarget }: SignedInAppProps) {
  const [notificationId, setNotificationId] = useState<string>();
  useEffect(
    () => startSync(environment, session.credentials, session.queryClient, setNotificationId),
    [environment, session],
  );

  return (
    <ApiContext value={session.api}>
      <CustomerFilesContext value={session.files}>
        <QueryClientProvider client={session.queryClient}>
          <UploadQueueProvider>
            <NotificationBannerProvider
              id={notificationId}
              onOpen={setTarget}
              onClose={() => setNotificationId(undefined)}
            >
              <RootNavigator target={target} setTarget={setTarget} />
            </NotificationBannerProvider>
          </UploadQueueProvider>
          <DetailPrefetcher />
        </QueryClientProvider>
      </CustomerFilesContext>
    </ApiContext>
  );
}
