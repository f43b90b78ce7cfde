import { formatWholeNumber } from './whole-number';

export function formatPaise(amount: number): string {
  const rupees = formatWholeNumber(Math.floor(amount / 100));
  const paise = amount % 100;
  return paise === 0 ? `₹${rupees}` : `₹${rupees}.${String(paise).padStart(2, '0')}`;
}
