import { phoneUncaughtErrors } from '../../../mobile/src/adapters/phone-uncaught-errors';

jest.useFakeTimers();

const error = new TypeError('undefined is not a function');
let defaultHandler;

beforeEach(() => {
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

test.each([
  ['finishes', 200, () => new Promise((resolve) => setTimeout(resolve, 200))],
  ['fails', 200, () => new Promise((_resolve, reject) => setTimeout(reject, 200))],
  ['hangs', 1000, () => new Promise(() => undefined)],
])('when saving %s, the default handler runs after %i ms', async (_name, delayMs, onError) => {
  phoneUncaughtErrors.setHandler(onError);
  ErrorUtils.reportFatalError(error);

  await jest.advanceTimersByTimeAsync(delayMs - 1);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
