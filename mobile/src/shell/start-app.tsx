import { registerRootComponent } from 'expo';
import type { AppServices } from '../ports/services';
import { App } from './app';
import { loadRuntime } from './load-runtime';

export function startApp(services: AppServices): void {
  const runtimePromise = loadRuntime(services);
  registerRootComponent(() => <App runtimePromise={runtimePromise} />);
}
