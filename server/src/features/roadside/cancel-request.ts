import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { findOwnRequest, isRequestLive } from './select-requests';
import { roadsideRequests as requests } from './tables';

export async function cancelRequest(
  { db }: Context,
  { userId, params }: RouteRequest<'POST /roadside-requests/:id/cancel'>,
) {
  const hasId = eq(requests.id, params.id);
  await db
    .update(requests)
    .set({ status: 'CANCELLED' })
    .where(and(hasId, eq(requests.userId, userId), isRequestLive));

  const request = requireFound(await findOwnRequest(db, userId, hasId));
  if (request.status === 'RESOLVED') throw new ApiError('ROADSIDE_REQUEST_RESOLVED');
  return request;
}
