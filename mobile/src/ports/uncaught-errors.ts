export interface UncaughtErrors {
  /** `handler` gets up to a second before a fatal error ends the process. */
  setHandler(handler: (error: unknown, isFatal: boolean) => Promise<void>): void;
}
