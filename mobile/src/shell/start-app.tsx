import { registerRootComponent } from 'expo';
import { interceptUncaughtErrors } from '../features/crash-reports/intercept-uncaught-errors';
import type { AppServices } from '../ports/services';
import { App } from './app';
import { handleCrash } from './handle-crash';
import { loadRuntime } from './load-runtime';

export function startApp(services: AppServices): void {
  const runtimePromise = loadRuntime(services);
  interceptUncaughtErrors(async (error, isFatal) => {
    const runtime = await runtimePromise;
    await (isFatal ? handleCrash(runtime, error) : runtime.crashReporter.reportCrash(error));
  });
  registerRootComponent(() => <App runtimePromise={runtimePromise} />);
}
