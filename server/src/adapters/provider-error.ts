/** A provider's refusal. The log keeps `code`, so it must hold no personal data. */
export class ProviderError extends Error {
  constructor(readonly code: string) {
    super(`The provider refused the request: ${code}`);
  }
}
