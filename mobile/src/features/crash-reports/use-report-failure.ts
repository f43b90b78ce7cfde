import { useCrashReporter } from './crash-reporter';

/** Returns a function that reports a failure by its error code, such as `NO_RESPONSE`. */
export function useReportFailure() {
  return useCrashReporter().reportFailure;
}
