import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectPage } from '../../db/json';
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
