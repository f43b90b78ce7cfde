import { BODY_STYLES } from '@vos/domain/catalogue/body-styles';
import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import type { ImportColumn, ImportKind } from '../import-kind';
import { integerCell, kilometresCell } from '../number-cells';
import { enumCell, textCell } from '../text-cells';
import { buildConflictUpdate } from './conflict-update';

export const modelColumn: ImportColumn = {
  name: 'model',
  type: textCell(MAX_NAME_LENGTH),
  references: { table: 'models', column: 'name' },
};

export const modelImport: ImportKind = {
  columns: [
    {
      name: 'name',
      type: textCell(MAX_NAME_LENGTH),
      references: { table: 'models', column: 'name', mayBeNew: true },
    },
    { name: 'body_style', type: enumCell('body_style', BODY_STYLES) },
    { name: 'standard_warranty_years', type: integerCell(1, 15) },
    { name: 'standard_warranty_km', type: kilometresCell() },
    { name: 'service_interval_months', type: integerCell(1, 60) },
    { name: 'service_interval_km', type: kilometresCell(1000, 100_000) },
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
