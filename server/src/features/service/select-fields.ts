import type { SQLWrapper } from 'drizzle-orm';

export function selectHomeServiceFields(_userId: SQLWrapper) {
  return {};
}

export function selectVehicleServiceFields(_userId: SQLWrapper) {
  return {};
}
