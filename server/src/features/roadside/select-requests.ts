import { LIVE_STATUSES } from '@vos/domain/roadside/requests';
import { eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { buildJsonObject, fetchJson, selectOne } from '../../db/json';
import { vehicles } from '../vehicles/tables';
import { roadsideRequests as requests } from './tables';

export const isRequestLive = inArray(requests.status, LIVE_STATUSES).inlineParams();

/** Needs `roadside_requests` joined with `vehicles`. */
export const requestJson = buildJsonObject({
  id: requests.id,
  vehicleId: requests.vehicleId,
  model: vehicles.model,
  // Null once the vehicle is resold, since its next owner may have registered it anew.
  regNo: sql<
    string | null
  >`CASE WHEN ${vehicles.userId} = ${requests.userId} THEN ${vehicles.regNo} END`,
  issue: requests.issue,
  status: requests.status,
  lat: requests.lat,
  lng: requests.lng,
  accuracyMetres: requests.accuracyMetres,
  isApproximate: requests.isApproximate,
  landmark: requests.landmark,
  etaMin: requests.etaMin,
  etaSetAt: requests.etaSetAt,
  responderName: requests.responderName,
  responderPhone: requests.responderPhone,
  createdAt: requests.createdAt,
  closedAt: requests.closedAt,
});

const fromRequests = sql`FROM ${requests} JOIN ${vehicles} ON ${vehicles.id} = ${requests.vehicleId}`;

export function buildOwnRequestClauses(userId: SQLWrapper, condition: SQL) {
  return sql`${fromRequests} WHERE ${requests.userId} = ${userId} AND ${condition}`;
}

export function selectRequest(userId: SQLWrapper) {
  return selectOne(
    requestJson,
    buildOwnRequestClauses(userId, eq(requests.id, sql.placeholder('id'))),
  );
}

export function findRequest(db: Queryable, condition: SQL) {
  return fetchJson(db, selectOne(requestJson, sql`${fromRequests} WHERE ${condition}`));
}
