import type { ServiceCentre } from './schemas';

export function formatCentreAddress({ address, city }: ServiceCentre): string {
  return [address, city].filter(Boolean).join(', ');
}
