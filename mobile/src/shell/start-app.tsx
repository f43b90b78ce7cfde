import { registerRootComponent } from 'expo';
import type { AppServices } from '../ports/services';
import type { UncaughtErrors } from '../ports/uncaught-errors';
import { App } from './app';
import { handleCrash } from './handle-crash';
import { loadRuntime } from './load-runtime';

export function startApp(services: AppServices & { uncaughtErrors?: UncaughtErrors }): void {
  const runtimePromise = loadRuntime(services);
  services.uncaughtErrors?.setHandler(async (error, isFatal) => {
    const runtime = await runtimePromise;
    await (isFatal ? handleCrash(runtime, error) : runtime.crashReporter.reportCrash(error));
  });
  registerRootComponent(() => <App runtimePromise={runtimePromise} />);
}
