import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import type { ImportColumn, ImportKind } from '../import-kind';
import { latitudeCell, longitudeCell } from '../number-cells';
import { phoneCell, createReferenceCell, createTextCell } from '../text-cells';
import { buildConflictUpdate } from './conflict-update';

export const dealerCodeColumn: ImportColumn = {
  name: 'dealer_code',
  type: createReferenceCell(32),
  references: { table: 'dealers', column: 'code' },
};

export const dealerImport: ImportKind = {
  columns: [
    {
      name: 'code',
      type: dealerCodeColumn.type,
      references: { table: 'dealers', column: 'code', mayBeNew: true },
    },
    { name: 'name', type: createTextCell(MAX_NAME_LENGTH) },
    { name: 'city', type: createTextCell(MAX_NAME_LENGTH) },
    { name: 'phone', type: phoneCell },
    { name: 'lat', type: latitudeCell, isOptional: true },
    { name: 'lng', type: longitudeCell, isOptional: true },
  ],
  uniqueKeys: { code: 'code' },
  checks: [
    { column: 'lat', failsWhen: 'lat IS NULL AND lng IS NOT NULL', message: 'is needed with lng' },
    { column: 'lng', failsWhen: 'lng IS NULL AND lat IS NOT NULL', message: 'is needed with lat' },
  ],
  upsert: `
    INSERT INTO dealers AS stored (code, name, city, phone, lat, lng)
    SELECT code, name, city, phone, lat, lng
    FROM staged
    ON CONFLICT (code) ${buildConflictUpdate(['name', 'city', 'phone', 'lat', 'lng'])}`,
};
