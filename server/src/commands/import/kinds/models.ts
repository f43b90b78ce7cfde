import { BODY_STYLES } from '@vos/domain/catalogue/body-styles';
import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import type { ImportColumn, ImportKind } from '../import-kind';
import { createIntegerCell, createKilometresCell } from '../number-cells';
import { createEnumCell, createTextCell } from '../text-cells';
import { buildConflictUpdate } from './conflict-update';

export const modelColumn: ImportColumn = {
  name: 'model',
  type: createTextCell(MAX_NAME_LENGTH),
  references: { table: 'models', column: 'name' },
};

export const modelImport: ImportKind = {
  columns: [
    {
      name: 'name',
      type: createTextCell(MAX_NAME_LENGTH),
      references: { table: 'models', column: 'name', mayBeNew: true },
    },
    { name: 'body_style', type: createEnumCell('body_style', BODY_STYLES) },
    { name: 'standard_warranty_years', type: createIntegerCell(1, 15) },
    { name: 'standard_warranty_km', type: createKilometresCell() },
    { name: 'service_interval_months', type: createIntegerCell(1, 60) },
    { name: 'service_interval_km', type: createKilometresCell(1000, 100_000) },
  ],
  uniqueKeys: { name: 'lower(name)' },
  upsert: `
    INSERT INTO models AS stored (name, body_style, standard_warranty_years, standard_warranty_km,
                                  service_interval_months, service_interval_km)
    SELECT name, body_style, standard_warranty_years, standard_warranty_km,
           service_interval_months, service_interval_km
    FROM staged
    ON CONFLICT (name) ${buildConflictUpdate([
      'body_style',
      'standard_warranty_years',
      'standard_warranty_km',
      'service_interval_months',
      'service_interval_km',
    ])}`,
};
