import type { ServiceDue } from '@vos/domain/service/schemas';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { limitRows, selectMany } from '../../db/json';
import { vehicles } from '../vehicles/tables';
import {
  appointmentJson,
  buildLiveAppointmentClauses,
  selectLiveAppointmentOfVehicle,
} from './select-appointments';
import { recentServiceHistory } from './select-service-history';

/** Needs `vehicles` in the enclosing query. */
export const serviceDueFields = {
  serviceDue: sql<ServiceDue>`(
    SELECT json_build_object('dueOn', due_on, 'dueKm', due_km, 'isEstimate', is_estimate)
    FROM forecast_service(${vehicles})
  )`,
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
    ...serviceDueFields,
    appointment: selectLiveAppointmentOfVehicle(userId),
    serviceHistory: recentServiceHistory,
  };
}
