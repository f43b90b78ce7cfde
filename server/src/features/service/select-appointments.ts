import { LIVE_STATUSES } from '@vos/domain/service/appointment';
import type { Appointment } from '@vos/domain/service/schemas';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { buildJsonObject, fetchJson, selectOne, selectPage } from '../../db/json';
import { vehicles } from '../vehicles/tables';
import { selectCentre } from './select-centres';
import { appointments } from './tables';

export const isAppointmentLive = inArray(appointments.status, LIVE_STATUSES).inlineParams();

export const appointmentJson = buildJsonObject({
  id: appointments.id,
  vehicleId: appointments.vehicleId,
  vehicle: sql<Appointment['vehicle']>`(
    SELECT ${buildJsonObject({ model: vehicles.model, regNo: vehicles.regNo })}
    FROM ${vehicles}
    WHERE ${vehicles.id} = ${appointments.vehicleId}
  )`,
  centreId: appointments.centreId,
  centre: selectCentre(appointments.centreId),
  serviceType: appointments.serviceType,
  slotStart: appointments.slotStart,
  odometerKm: appointments.odometerKm,
  notes: appointments.notes,
  status: appointments.status,
  finalOdometerKm: appointments.finalOdometerKm,
  workDone: appointments.workDone,
});

export function buildLiveAppointmentClauses(userId: SQLWrapper) {
  return sql`
    FROM ${appointments}
    WHERE ${appointments.userId} = ${userId} AND ${isAppointmentLive}
    ORDER BY ${appointments.slotStart}, ${appointments.id}`;
}

export function selectAppointmentPage(userId: SQLWrapper) {
  return selectPage(appointmentJson, buildLiveAppointmentClauses(userId));
}

export function selectAppointment(userId: SQLWrapper) {
  return selectOne(
    appointmentJson,
    sql`
      FROM ${appointments}
      WHERE ${appointments.id} = ${sql.placeholder('id')} AND ${appointments.userId} = ${userId}`,
  );
}

/** Needs `vehicles` in the enclosing query. */
export function selectLiveAppointmentOfVehicle(userId: SQLWrapper) {
  return selectOne(
    appointmentJson,
    sql`
      FROM ${appointments}
      WHERE ${appointments.vehicleId} = ${vehicles.id} AND ${appointments.userId} = ${userId} AND ${isAppointmentLive}`,
  );
}

export function findAppointment(db: Queryable, condition: SQL): Promise<Appointment | null> {
  return fetchJson(db, selectOne(appointmentJson, sql`FROM ${appointments} WHERE ${condition}`));
}
