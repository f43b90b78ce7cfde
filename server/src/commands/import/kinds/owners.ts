import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import { dateCell } from '../date-cell';
import type { ImportKind } from '../import-kind';
import { createKilometresCell } from '../number-cells';
import { mobileCell, createReferenceCell, createTextCell, vinCell } from '../text-cells';
import { dealerCodeColumn } from './dealers';
import { modelColumn } from './models';

const IS_NEW = 'NOT EXISTS (SELECT FROM vehicles WHERE vin = staged.vin)';

/** Never changes a stored vehicle: repeating an old file would return a resold car to its seller. */
export const ownerImport: ImportKind = {
  columns: [
    { name: 'vin', type: vinCell },
    { name: 'reg_no', type: createReferenceCell(20), isOptional: true },
    { name: 'phone', type: mobileCell },
    modelColumn,
    { name: 'variant', type: createTextCell(MAX_NAME_LENGTH), isOptional: true },
    { name: 'colour', type: createTextCell(MAX_NAME_LENGTH), isOptional: true },
    { ...dealerCodeColumn, isOptional: true },
    { name: 'delivered_on', type: dateCell },
    { name: 'odometer_km', type: createKilometresCell(), isOptional: true },
  ],
  uniqueKeys: { vin: 'vin', reg_no: 'normalize_reference(reg_no)' },
  checks: [
    {
      column: 'delivered_on',
      failsWhen: 'delivered_on > to_india_date(now())',
      message: 'is in the future',
    },
    {
      column: 'reg_no',
      failsWhen: `${IS_NEW} AND EXISTS (
        SELECT FROM vehicles WHERE normalize_reference(reg_no) = normalize_reference(staged.reg_no))`,
      message: 'belongs to a stored vehicle with another VIN',
    },
  ],
  upsert: `
    INSERT INTO vehicles (vin, reg_no, registered_phone, model, variant, colour, dealer_id,
                          delivered_on, odometer_km)
    SELECT vin, reg_no, staged.phone, model, coalesce(variant, ''), coalesce(colour, ''), dealers.id,
           delivered_on, coalesce(odometer_km, 0)
    FROM staged
    LEFT JOIN dealers ON dealers.code = dealer_code
    WHERE ${IS_NEW}`,
};
