/** A rejection handler for best-effort work whose failure changes nothing for the customer. */
export function ignoreError(): undefined {
  return undefined;
}
