import { SECOND_MS } from '@vos/domain/values/duration';
import { addTimeout } from '../lib/add-timeout';
import { ignoreError } from '../lib/ignore-error';
import type { UncaughtErrors } from '../ports/uncaught-errors';

export const phoneUncaughtErrors: UncaughtErrors = {
  setHandler(handler) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      void addTimeout(handler(error, isFatal), SECOND_MS)
        .catch(ignoreError)
        .then(() => defaultHandler(error, isFatal));
    });
  },
};
