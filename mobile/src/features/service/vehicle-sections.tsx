import type { VehicleDetail } from '@vos/domain/vehicle-detail/contract';

export function BookServiceButton(_props: { vehicle: VehicleDetail }) {
  return null;
}

export function UpcomingServiceSection(_props: { vehicle: VehicleDetail }) {
  return null;
}

export function ServiceHistorySection(_props: { vehicle: VehicleDetail }) {
  return null;
}
