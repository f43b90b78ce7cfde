import { registerRootComponent } from 'expo';
import type { AppServices } from '../ports/services';
import { App } from './app';
import { handleCrash } from './handle-crash';
import { loadRuntime } from './load-runtime';

export function startApp(services: AppServices): void {
  const runtimePromise = loadRuntime(services);
  services.uncaughtErrors?.setHandler(async (error, isFatal) => {
    const runtime = await runtimePromise;
    await (isFatal ? handleCrash(runtime, error) : runtime.crashReporter.reportCrash(error));
  });
  registerRootComponent(() => <App runtimePromise={runtimePromise} />);
}
