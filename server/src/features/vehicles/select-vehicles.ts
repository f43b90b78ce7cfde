import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne, selectPage } from '../../db/json';
import { selectBodyStyle } from '../catalogue/select-body-style';
import { vehicles } from './tables';

export const vehicleFields = {
  id: vehicles.id,
  regNo: vehicles.regNo,
  vin: vehicles.vin,
  model: vehicles.model,
  variant: vehicles.variant,
  colour: vehicles.colour,
  bodyStyle: selectBodyStyle(vehicles.model),
  deliveredOn: vehicles.deliveredOn,
  odometerKm: vehicles.odometerKm,
};

export function buildOwnVehicleClauses(userId: SQLWrapper) {
  return sql`
    FROM ${vehicles}
    WHERE ${vehicles.userId} = ${userId}
    ORDER BY ${vehicles.deliveredOn} DESC, ${vehicles.id}`;
}

export function selectVehiclePage(userId: SQLWrapper) {
  return selectPage(buildJsonObject(vehicleFields), buildOwnVehicleClauses(userId));
}

/** Selects `value` from the vehicle that the route's `id` names, or null unless `userId` owns it. */
export function selectFromOwnVehicle<Value>(userId: SQLWrapper, value: SQL<Value>) {
  return selectOne(
    value,
    sql`FROM ${vehicles} WHERE ${vehicles.id} = ${sql.placeholder('id')} AND ${vehicles.userId} = ${userId}`,
  );
}
