import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { VersionGate } from '../features/app-config/version-gate';
import { SignInFlow } from '../features/auth/sign-in-flow';
import { CrashScreen } from '../features/crash-reports/crash-screen';
import { PrivacyNoticeButton } from '../features/privacy/privacy-notice';
import { AppProviders } from './app-providers';
import { handleCrash } from './handle-crash';
import type { Runtime } from './load-runtime';
import { SignedInApp } from './signed-in-app';
import { usePendingTarget } from './use-pending-target';
import { watchConnection } from './watch-connection';

function AppContent({ runtime }: { runtime: Runtime }) {
  const session = useStore(runtime.sessionManager.store, (state) => state.session);
  // Outside the error boundary, so that a retry does not follow the launching link again.
  const pendingTarget = usePendingTarget();
  useEffect(() => watchConnection(runtime), [runtime]);

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => void handleCrash(runtime, error)}
    >
      <VersionGate>
        {session ? (
          <SignedInApp session={session} environment={runtime.environment} {...pendingTarget} />
        ) : (
          <SignInFlow privacyLink={<PrivacyNoticeButton />} />
        )}
      </VersionGate>
    </ErrorBoundary>
  );
}

export function App({ runtimePromise }: { runtimePromise: Promise<Runtime> }) {
  // Not `use`: React holds back the content of a Suspense boundary for 300 ms.
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => void runtimePromise.then(setRuntime), [runtimePromise]);
  if (!runtime) return null;

  return (
    <AppProviders runtime={runtime}>
      <AppContent runtime={runtime} />
    </AppProviders>
  );
}
