import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne } from '../../db/json';
import { vehicleFields } from '../vehicles/select-vehicles';
import { vehicles } from '../vehicles/tables';
import { selectLiveAppointmentOfVehicle } from './select-appointments';
import { selectCentre } from './select-centres';
import { waitingListEntries as entries } from './tables';

export const waitingListEntryFields = {
  id: entries.id,
  vehicleId: entries.vehicleId,
  centreId: entries.centreId,
  day: entries.day,
};

export function selectWaitingListEntry(userId: SQLWrapper) {
  return selectOne(
    buildJsonObject({
      ...waitingListEntryFields,
      vehicle: buildJsonObject(vehicleFields),
      centre: selectCentre(entries.centreId),
      appointment: selectLiveAppointmentOfVehicle(userId),
    }),
    sql`
      FROM ${entries}
      JOIN ${vehicles} ON ${vehicles.id} = ${entries.vehicleId} AND ${vehicles.userId} = ${entries.userId}
      WHERE ${entries.id} = ${sql.placeholder('id')} AND ${entries.userId} = ${userId}`,
  );
}
