import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, limitRows, selectMany, selectOne, selectPage } from '../../db/json';
import { vehicles } from '../vehicles/tables';
import { appointments, serviceCentres as centres } from './tables';

const RECENT_RECORD_COUNT = 3;

const serviceRecordJson = buildJsonObject({
  id: appointments.id,
  centreName: sql<string>`(SELECT ${centres.name} FROM ${centres} WHERE ${centres.id} = ${appointments.centreId})`,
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
  return selectOne(
    selectPage(serviceRecordJson, historyClauses),
    sql`
      FROM ${vehicles}
      WHERE ${vehicles.id} = ${sql.placeholder('id')} AND ${vehicles.userId} = ${userId}`,
  );
}
