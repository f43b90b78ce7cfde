import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { ApiContext } from '../api/context';
import type { ApiEnvironment } from '../api/create-api-client';
import { startSync } from '../api/start-sync';
import type { Session } from '../features/auth/session-manager';
import { UploadQueueProvider } from '../features/documents/upload-queue-provider';
import { CustomerFilesContext } from '../storage/customer-files';

type SessionProvidersProps = PropsWithChildren<{ session: Session; environment: ApiEnvironment }>;

export function SessionProviders({ session, environment, children }: SessionProvidersProps) {
  useEffect(
    () => startSync(environment, session.credentials, session.queryClient),
    [environment, session],
  );

  return (
    <ApiContext value={session.api}>
      <CustomerFilesContext value={session.files}>
        <QueryClientProvider client={session.queryClient}>
          <UploadQueueProvider>{children}</UploadQueueProvider>
        </QueryClientProvider>
      </CustomerFilesContext>
    </ApiContext>
  );
}
