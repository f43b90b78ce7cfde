import type { Runtime } from './load-runtime';

/** Cached data may be the cause, and would then crash every retry and every launch. */
export async function handleCrash({ crashReporter, sessionManager }: Runtime, error: unknown) {
  await Promise.allSettled([crashReporter.reportCrash(error), sessionManager.clearCache()]);
}
