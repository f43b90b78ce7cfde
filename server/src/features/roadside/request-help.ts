import type { NewRoadsideRequest } from '@vos/domain/roadside/contract';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { matchIdempotencyKey } from '../../db/idempotency';
import { getOnlyRow } from '../../db/rows';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { lockCustomer } from '../auth/lock-customer';
import { lockOwnVehicle } from '../vehicles/lock-own-vehicle';
import { findRequest, isRequestLive } from './select-requests';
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

async function refuseSecondRequest(tx: Queryable, vehicleId: string): Promise<void> {
  const [liveRequest] = await tx
    .select({ id: requests.id })
    .from(requests)
    .where(and(eq(requests.vehicleId, vehicleId), isRequestLive));
  if (liveRequest) throw new ApiError('ROADSIDE_REQUEST_EXISTS', { existingId: liveRequest.id });
}

export function requestHelp({ db }: Context, request: RouteRequest<'POST /roadside-requests'>) {
  const { userId, body, idempotencyKey, now } = request;
  const { vehicleId, issue } = body;
  const location = readLocation(body);

  return runTransaction(db, async (tx) => {
    await lockCustomer(tx, userId);
    const replayed = await findRequest(tx, matchIdempotencyKey(requests, request));
    if (replayed) return replayed;

    await lockOwnVehicle(tx, userId, vehicleId);
    await refuseSecondRequest(tx, vehicleId);
    const { id } = await tx
      .insert(requests)
      .values({ vehicleId, userId, idempotencyKey, issue, ...location, createdAt: now })
      .returning({ id: requests.id })
      .then(getOnlyRow);
    return requireFound(await findRequest(tx, eq(requests.id, id)));
  });
}
