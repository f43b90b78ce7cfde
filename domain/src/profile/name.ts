/** Puts a typed or pasted name on one line. Zero-width joiners stay: Devanagari spelling uses them. */
export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
