import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne } from '../../db/json';
import { dealerJson } from '../catalogue/dealer-json';
import { dealers } from '../catalogue/tables';
import { selectVehicleServiceFields } from '../service/select-fields';
import { selectFromOwnVehicle, vehicleFields } from '../vehicles/select-vehicles';
import { vehicles } from '../vehicles/tables';
import { selectVehicleWarrantyFields } from '../warranty/select-fields';

export function selectVehicleDetail(userId: SQLWrapper) {
  return selectFromOwnVehicle(
    userId,
    buildJsonObject({
      ...vehicleFields,
      dealer: selectOne(
        dealerJson,
        sql`FROM ${dealers} WHERE ${dealers.id} = ${vehicles.dealerId}`,
      ),
      ...selectVehicleServiceFields(userId),
      ...selectVehicleWarrantyFields(userId),
    }),
  );
}
