import { SECOND_MS } from '@vos/domain/values/duration';
import { addTimeout } from '../../lib/add-timeout';
import { ignoreError } from '../../lib/ignore-error';

/** Gives `onError` up to a second before React Native's own handler, which may end the process. */
export function interceptUncaughtErrors(
  onError: (error: unknown, isFatal: boolean) => Promise<void>,
): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
    void addTimeout(onError(error, isFatal), SECOND_MS)
      .catch(ignoreError)
      .then(() => defaultHandler(error, isFatal));
  });
}
