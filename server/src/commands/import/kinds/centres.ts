import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import { hoursCell } from '../hours-cell';
import type { ImportKind } from '../import-kind';
import { createIntegerCell, latitudeCell, longitudeCell } from '../number-cells';
import { phoneCell, createReferenceCell, createTextCell } from '../text-cells';
import { buildConflictUpdate } from './conflict-update';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const STAGED_HOURS = `
  SELECT service_centres.id AS centre_id, weekday, times[index], times[index + 1]
  FROM staged
  JOIN service_centres USING (code)
  CROSS JOIN LATERAL (
    VALUES ${WEEKDAYS.map((name, index) => `(${index + 1}, ${name})`).join()}
  ) AS days (weekday, times)
  CROSS JOIN generate_series(1, cardinality(times), 2) AS index`;

const STORED_HOURS = `
  SELECT centre_id, weekday, opens_at, closes_at
  FROM staged
  JOIN service_centres USING (code)
  JOIN service_centre_hours ON centre_id = service_centres.id`;

const ADDED_HOURS = `${STAGED_HOURS} EXCEPT ${STORED_HOURS}`;
const REMOVED_HOURS = `${STORED_HOURS} EXCEPT ${STAGED_HOURS}`;

export const centreImport: ImportKind = {
  columns: [
    {
      name: 'code',
      type: createReferenceCell(32),
      references: { table: 'service_centres', column: 'code', mayBeNew: true },
    },
    { name: 'name', type: createTextCell(MAX_NAME_LENGTH) },
    { name: 'address', type: createTextCell(200) },
    { name: 'city', type: createTextCell(MAX_NAME_LENGTH) },
    { name: 'phone', type: phoneCell },
    { name: 'lat', type: latitudeCell },
    { name: 'lng', type: longitudeCell },
    { name: 'slot_minutes', type: createIntegerCell(15, 480) },
    { name: 'slot_capacity', type: createIntegerCell(1, 1000) },
    ...WEEKDAYS.map((name) => ({ name, type: hoursCell })),
  ],
  uniqueKeys: { code: 'code' },
  // A centre whose hours alone differ also counts as updated.
  upsert: `
    INSERT INTO service_centres AS stored (code, name, address, city, phone, lat, lng,
                                           slot_minutes, slot_capacity)
    SELECT code, name, address, city, phone, lat, lng, slot_minutes, slot_capacity
    FROM staged
    ON CONFLICT (code)
    ${buildConflictUpdate(['name', 'address', 'city', 'phone', 'lat', 'lng', 'slot_minutes', 'slot_capacity'])}
       OR stored.id IN (SELECT centre_id FROM ((${ADDED_HOURS}) UNION (${REMOVED_HOURS})) AS changes)`,
  afterUpsert: `
    DELETE FROM service_centre_hours
    WHERE (centre_id, weekday, opens_at, closes_at) IN (${REMOVED_HOURS});

    INSERT INTO service_centre_hours (centre_id, weekday, opens_at, closes_at) ${ADDED_HOURS}`,
};
