import { and, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { ApiError, requireFound } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { findRequest, isRequestLive } from './select-requests';
import { roadsideRequests as requests } from './tables';

export async function cancelRequest(
  { db }: Context,
  { userId, params }: RouteRequest<'POST /roadside-requests/:id/cancel'>,
) {
  const isOwnRequest = sql`${requests.id} = ${params.id} AND ${requests.userId} = ${userId}`;
  await db.update(requests).set({ status: 'CANCELLED' }).where(and(isOwnRequest, isRequestLive));

  const request = requireFound(await findRequest(db, isOwnRequest));
  if (request.status === 'RESOLVED') throw new ApiError('ROADSIDE_REQUEST_RESOLVED');
  return request;
}
