import type { ServiceDue } from '@vos/domain/service/schemas';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { limitRows, selectMany, selectOne } from '../../db/json';
import { vehicles } from '../vehicles/tables';
import {
  appointmentJson,
  buildLiveAppointmentClauses,
  isAppointmentLive,
  selectLiveAppointmentOfVehicle,
} from './select-appointments';
import { recentServiceHistory } from './select-service-history';
import { appointments } from './tables';

const serviceDue = sql<ServiceDue>`(
  SELECT json_build_object('dueOn', due_on, 'dueKm', due_km, 'isEstimate', is_estimate)
  FROM forecast_service(${vehicles})
)`;

/** Needs `vehicles` in the enclosing query. */
export const homeVehicleServiceFields = {
  serviceDue,
  appointmentId: selectOne(
    sql<string>`${appointments.id}`,
    sql`FROM ${appointments} WHERE ${appointments.vehicleId} = ${vehicles.id} AND ${isAppointmentLive}`,
  ),
};

export function selectHomeServiceFields(userId: SQLWrapper) {
  return {
    appointments: selectMany(
      appointmentJson,
      sql`${buildLiveAppointmentClauses(userId)} ${limitRows()}`,
    ),
  };
}

export function selectVehicleServiceFields(userId: SQLWrapper) {
  return {
    serviceDue,
    appointment: selectLiveAppointmentOfVehicle(userId),
    serviceHistory: recentServiceHistory,
  };
}
