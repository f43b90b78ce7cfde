import type { Language, Localized } from '../values/language';

export const COVERED_PARTS = [
  'ENGINE',
  'TRANSMISSION',
  'ELECTRICAL',
  'STEERING',
  'SUSPENSION',
  'AIR_CONDITIONING',
] as const;
type CoveredPart = (typeof COVERED_PARTS)[number];

const PART_NAMES: Record<CoveredPart, Localized> = {
  ENGINE: { en: 'Engine', hi: 'इंजन' },
  TRANSMISSION: { en: 'Gearbox', hi: 'गियरबॉक्स' },
  ELECTRICAL: { en: 'Electricals', hi: 'बिजली के पुर्ज़े' },
  STEERING: { en: 'Steering', hi: 'स्टीयरिंग' },
  SUSPENSION: { en: 'Suspension', hi: 'सस्पेंशन' },
  AIR_CONDITIONING: { en: 'Air conditioning', hi: 'एसी' },
};

export function formatCoveredParts(parts: CoveredPart[], language: Language): string {
  return COVERED_PARTS.filter((part) => parts.includes(part))
    .map((part) => PART_NAMES[part][language])
    .join(', ');
}
