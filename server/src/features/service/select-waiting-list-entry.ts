import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne } from '../../db/json';
import { vehicleFields } from '../vehicles/select-vehicles';
import { vehicles } from '../vehicles/tables';
import { selectLiveAppointmentOfVehicle } from './select-appointments';
import { selectCentre } from './select-centres';
import { selectCentreSlots } from './select-slots';
import { waitingListEntries as entries } from './tables';
import { waitingListEntryFields } from './waiting-list-entry-fields';

export function selectWaitingListEntry(userId: SQLWrapper) {
  return selectOne(
    buildJsonObject({
      ...waitingListEntryFields,
      vehicle: buildJsonObject(vehicleFields),
      centre: selectCentre(entries.centreId),
      appointment: selectLiveAppointmentOfVehicle(userId),
      slots: selectCentreSlots(userId, entries.centreId),
    }),
    sql`
      FROM ${entries}
      JOIN ${vehicles} ON ${vehicles.id} = ${entries.vehicleId} AND ${vehicles.userId} = ${entries.userId}
      WHERE ${entries.id} = ${sql.placeholder('id')} AND ${entries.userId} = ${userId}`,
  );
}
