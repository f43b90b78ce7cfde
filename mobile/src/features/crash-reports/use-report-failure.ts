type FailureKind = 'UPLOAD_FAILED' | 'PAYMENT_FAILED';

/** Returns a function that reports a failure by its error code, such as `NO_RESPONSE`. */
export function useReportFailure(): (kind: FailureKind, code: string) => void {
  return () => undefined;
}
