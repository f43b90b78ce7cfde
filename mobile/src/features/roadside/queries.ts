import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NewRoadsideRequest, RoadsideRequest } from '@vos/domain/roadside/contract';
import { isLiveStatus } from '@vos/domain/roadside/requests';
import { SECOND_MS } from '@vos/domain/values/duration';
import { useApi, useConnection } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { refreshQueries } from '../../api/query-client';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function getRoadsideRequestQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['roadside-request', id],
    queryFn: () => api.callRoute('GET /roadside-requests/:id', { params: { id } }),
    meta: { topics: ['roadside'] },
  });
}

/** Polls a live request while the socket is down. */
export function useRoadsideRequest(id: string) {
  const needsPolling = useConnection(({ hasNetwork, isSocketOpen }) => hasNetwork && !isSocketOpen);
  return useQuery({
    ...getRoadsideRequestQuery(useApi(), id),
    refetchInterval: ({ state: { data } }) =>
      needsPolling && (!data || isLiveStatus(data.status)) ? POLL_INTERVAL_MS : false,
  });
}

/** Caches the response of a write, so that the status screen needs no second round trip. */
function useCacheRequest() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (request: RoadsideRequest) => {
    queryClient.setQueryData(getRoadsideRequestQuery(api, request.id).queryKey, request);
    void refreshQueries(queryClient, 'roadside');
    return request;
  };
}

export function useRequestHelp() {
  const api = useApi();
  const cacheRequest = useCacheRequest();
  return (body: NewRoadsideRequest, idempotencyKey: string) =>
    api.callRoute('POST /roadside-requests', { body, idempotencyKey }).then(cacheRequest);
}

export function useCancelRequest(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.callRoute('POST /roadside-requests/:id/cancel', { params: { id } }),
    onSuccess: useCacheRequest(),
  });
}
