import type { SQLWrapper } from 'drizzle-orm';

export function selectVehicleWarrantyFields(_userId: SQLWrapper) {
  return {};
}
