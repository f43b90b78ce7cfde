import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ApiContext, ConnectionContext } from '../api/context';
import { SessionManagerContext } from '../features/auth/session-manager';
import { CrashReporterContext } from '../features/crash-reports/crash-reporter';
import { ServicesContext } from '../ports/services';
import { DeviceStoreContext } from '../storage/device-state';
import { ThemeProvider } from '../ui/theme-provider';
import type { Runtime } from './load-runtime';

export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  return (
    <ServicesContext value={runtime.services}>
      <DeviceStoreContext value={runtime.environment.deviceStore}>
        <ConnectionContext value={runtime.environment.connection}>
          <SessionManagerContext value={runtime.sessionManager}>
            <CrashReporterContext value={runtime.crashReporter}>
              <ApiContext value={runtime.publicApi}>
                <QueryClientProvider client={runtime.publicQueryClient}>
                  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ThemeProvider>{children}</ThemeProvider>
                  </SafeAreaProvider>
                </QueryClientProvider>
              </ApiContext>
            </CrashReporterContext>
          </SessionManagerContext>
        </ConnectionContext>
      </DeviceStoreContext>
    </ServicesContext>
  );
}
