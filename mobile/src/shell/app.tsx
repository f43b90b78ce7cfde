import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { VersionGate } from '../features/app-config/version-gate';
import { SignInFlow } from '../features/auth/sign-in-flow';
import { ignoreError } from '../lib/ignore-error';
import { AppProviders } from './app-providers';
import type { Runtime } from './load-runtime';
import { RootNavigator } from './root-navigator';
import { SessionProviders } from './session-providers';
import { usePendingTarget } from './use-pending-target';

function AppContent({ runtime: { services, environment, sessionManager } }: { runtime: Runtime }) {
  const session = useStore(sessionManager.store, (state) => state.session);
  const pendingTarget = usePendingTarget();

  useEffect(
    () =>
      services.network.subscribeToState((hasNetwork) => {
        environment.connection.setState({ hasNetwork });
        if (hasNetwork) sessionManager.revokeTokens().catch(ignoreError);
      }),
    [services, environment, sessionManager],
  );

  if (!session) return <SignInFlow />;
  return (
    <SessionProviders session={session} environment={environment}>
      <RootNavigator {...pendingTarget} />
    </SessionProviders>
  );
}

export function App({ runtimePromise }: { runtimePromise: Promise<Runtime> }) {
  // Not `use`: React holds back the content of a Suspense boundary for 300 ms.
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => void runtimePromise.then(setRuntime), [runtimePromise]);
  if (!runtime) return null;

  return (
    <AppProviders runtime={runtime}>
      <VersionGate>
        <AppContent runtime={runtime} />
      </VersionGate>
    </AppProviders>
  );
}
