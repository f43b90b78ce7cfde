import type { Home } from '@vos/domain/home/contract';

export function NextAppointmentCard(_props: { home: Home }) {
  return null;
}

/** Below a vehicle's card on Home, inside the same surface. */
export function VehicleServiceRow(_props: { vehicle: Home['vehicles'][number] }) {
  return null;
}
