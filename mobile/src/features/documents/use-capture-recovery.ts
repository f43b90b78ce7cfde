/** Called once inside the navigator. */
export function useCaptureRecovery(): void {
  return undefined;
}
