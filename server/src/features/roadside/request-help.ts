import type { NewRoadsideRequest } from '@vos/domain/roadside/contract';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { vehicles } from '../vehicles/tables';
import { findOwnRequest, isRequestLive } from './select-requests';
import { roadsideRequests as requests } from './tables';

function readLocation(body: NewRoadsideRequest) {
  const { lat = null, lng = null, accuracyMetres, isApproximate } = body;
  const landmark = body.landmark && normalizeTypedText(body.landmark) ? body.landmark.trim() : null;

  if ((lat === null) !== (lng === null))
    throw new ApiError('INVALID_REQUEST', { detail: 'lat and lng must be given together' });
  if (lat !== null) return { lat, lng, accuracyMetres, isApproximate, landmark };
  if (landmark === null) throw new ApiError('ROADSIDE_LOCATION_MISSING');
  return { landmark };
}

/** Serializes requests for the vehicle with each other and with its resale. */
async function lockOwnVehicle(tx: Queryable, userId: string, vehicleId: string): Promise<void> {
  const [vehicle] = await tx
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(and(eq(vehicles.id, vehicleId), eq(vehicles.userId, userId)))
    .for('no key update');
  requireFound(vehicle);
}

async function refuseSecondRequest(tx: Queryable, vehicleId: string): Promise<void> {
  const [liveRequest] = await tx
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.vehicleId, vehicleId), isRequestLive));
  if (liveRequest) throw new ApiError('ROADSIDE_REQUEST_EXISTS', { existingId: liveRequest.id });
}

export async function requestHelp(
  { db }: Context,
  { userId, body, idempotencyKey, now }: RouteRequest<'POST /roadside-requests'>,
) {
  const { vehicleId, issue } = body;
  const location = readLocation(body);
  const hasSameKey = idempotencyKey ? eq(requests.idempotencyKey, idempotencyKey) : sql`false`;

  return runTransaction(db, async (tx) => {
    await lockOwnVehicle(tx, userId, vehicleId);
    const replayedRequest = await findOwnRequest(tx, userId, hasSameKey);
    if (replayedRequest) return replayedRequest;
    await refuseSecondRequest(tx, vehicleId);

    // The only conflict left is a concurrent use of the key for another vehicle.
    const [created] = await tx
      .insert(requests)
      .values({ vehicleId, userId, idempotencyKey, issue, ...location, createdAt: now })
      .onConflictDoNothing({ target: [requests.userId, requests.idempotencyKey] })
      .returning({ id: requests.id });
    return requireFound(
      await findOwnRequest(tx, userId, created ? eq(requests.id, created.id) : hasSameKey),
    );
  });
}
