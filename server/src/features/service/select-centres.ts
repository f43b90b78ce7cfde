import type { ServiceCentre } from '@vos/domain/service/schemas';
import { PAGE_SIZE } from '@vos/domain/values/limits';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, limitRows, selectMany, selectOne } from '../../db/json';
import { appointments, serviceCentres as centres } from './tables';

const centreJson = buildJsonObject({
  id: centres.id,
  name: centres.name,
  address: centres.address,
  city: centres.city,
  lat: centres.lat,
  lng: centres.lng,
  phone: centres.phone,
});

export function selectCentre(centreId: SQLWrapper) {
  return sql<ServiceCentre>`(SELECT ${centreJson} FROM ${centres} WHERE ${centres.id} = ${centreId})`;
}

export function selectCentreName(centreId: SQLWrapper) {
  return sql<string>`(SELECT ${centres.name} FROM ${centres} WHERE ${centres.id} = ${centreId})`;
}

const lat = sql.placeholder('lat');
const lng = sql.placeholder('lng');

// The cosine of the great-circle angle. Each subquery is evaluated once, not once per row.
const proximity = sql`
  ${centres.unitX} * (SELECT cosd(${lat}) * cosd(${lng}))
  + ${centres.unitY} * (SELECT cosd(${lat}) * sind(${lng}))
  + ${centres.unitZ} * (SELECT sind(${lat}))`;

// One LIKE pattern per word. LIKE's own special characters count as separators.
const searchPatterns = sql`(
  SELECT string_to_array('%' || regexp_replace(lower(${sql.placeholder('search')}), '[\\s,%_\\\\]+', '% %', 'g') || '%', ' ')
)::text[]`;

export function selectCentrePage(userId: SQLWrapper) {
  return buildJsonObject({
    // The page is cut in a subquery, or PostgreSQL would build every centre's JSON before sorting.
    rows: selectMany(
      centreJson,
      sql`
        FROM (
          SELECT *
          FROM ${centres}
          WHERE ${centres.isActive} AND ${centres.searchText} LIKE ALL (${searchPatterns})
          ORDER BY ${proximity} DESC, ${centres.name}, ${centres.id}
          ${limitRows(PAGE_SIZE + 1)} OFFSET ${sql.placeholder('offset')}
        ) AS ${centres}`,
    ),
    lastUsed: selectOne(
      centreJson,
      sql`
        FROM ${centres}
        WHERE ${centres.isActive} AND ${centres.id} = (
          SELECT ${appointments.centreId}
          FROM ${appointments}
          WHERE ${appointments.userId} = ${userId}
          ORDER BY ${appointments.status} = 'CANCELLED', ${appointments.slotStart} DESC
          LIMIT 1
        )`,
    ),
  });
}
