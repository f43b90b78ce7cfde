export const MAX_ODOMETER_KM = 999_999;

const MAX_UNQUESTIONED_INCREASE_KM = 20_000;

export function findOdometerError(
  readingKm: number,
  storedKm: number,
): 'TOO_LOW' | 'TOO_HIGH' | undefined {
  if (readingKm < storedKm) return 'TOO_LOW';
  return readingKm > MAX_ODOMETER_KM ? 'TOO_HIGH' : undefined;
}

/** A valid reading that is probably a typing error, so the owner is asked to confirm it. */
export function isOdometerJump(readingKm: number, storedKm: number): boolean {
  return readingKm - storedKm > MAX_UNQUESTIONED_INCREASE_KM;
}
