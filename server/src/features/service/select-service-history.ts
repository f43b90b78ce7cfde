import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, limitRows, selectMany, selectPage } from '../../db/json';
import { selectFromOwnVehicle } from '../vehicles/select-vehicles';
import { vehicles } from '../vehicles/tables';
import { selectCentreName } from './select-centres';
import { appointments } from './tables';

const RECENT_RECORD_COUNT = 3;

const serviceRecordJson = buildJsonObject({
  id: appointments.id,
  centreName: selectCentreName(appointments.centreId),
  serviceType: appointments.serviceType,
  slotStart: appointments.slotStart,
  finalOdometerKm: sql<number>`${appointments.finalOdometerKm}`,
  workDone: appointments.workDone,
});

const historyClauses = sql`
  FROM ${appointments}
  WHERE ${appointments.vehicleId} = ${vehicles.id} AND ${appointments.status} = 'COMPLETED'
  ORDER BY ${appointments.slotStart} DESC, ${appointments.id}`;

/** Needs `vehicles` in the enclosing query. */
export const recentServiceHistory = selectMany(
  serviceRecordJson,
  sql`${historyClauses} ${limitRows(RECENT_RECORD_COUNT)}`,
);

export function selectServiceHistoryPage(userId: SQLWrapper) {
  return selectFromOwnVehicle(userId, selectPage(serviceRecordJson, historyClauses));
}
