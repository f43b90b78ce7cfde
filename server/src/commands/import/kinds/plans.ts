import { COVERED_PARTS } from '@vos/domain/warranty/covered-parts';
import type { ImportKind } from '../import-kind';
import { createIntegerCell, createKilometresCell, rupeesCell } from '../number-cells';
import { createEnumListCell } from '../text-cells';
import { buildConflictUpdate } from './conflict-update';
import { modelColumn } from './models';

export const planImport: ImportKind = {
  columns: [
    modelColumn,
    { name: 'years', type: createIntegerCell(1, 10) },
    { name: 'km_limit', type: createKilometresCell() },
    { name: 'price', type: rupeesCell },
    { name: 'max_vehicle_age_days', type: createIntegerCell(0, 10_000) },
    { name: 'max_odometer_km', type: createKilometresCell() },
    { name: 'covered_parts', type: createEnumListCell('covered_part', COVERED_PARTS) },
  ],
  uniqueKeys: { 'model, years and km_limit': 'ROW(model, years, km_limit)' },
  checks: [{ column: 'price', failsWhen: 'price = 0', message: 'must be above 0' }],
  upsert: `
    INSERT INTO warranty_plans AS stored (model, years, km_limit, price, max_vehicle_age_days,
                                          max_odometer_km, covered_parts)
    SELECT model, years, km_limit, price, max_vehicle_age_days, max_odometer_km, covered_parts
    FROM staged
    ON CONFLICT (model, years, km_limit)
    ${buildConflictUpdate(['price', 'max_vehicle_age_days', 'max_odometer_km', 'covered_parts'])}`,
};
