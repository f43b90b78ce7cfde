import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';

export function WarrantySection(_props: { vehicle: VehicleDetail }) {
  return null;
}
