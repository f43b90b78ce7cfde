import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { CentreSlots, ServiceCentre } from '@vos/domain/service/schemas';
import { DAY_MS, MINUTE_MS } from '@vos/domain/values/duration';
import type { Position } from '@vos/domain/values/position';
import { useApi, useConnectionStatus } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { offsetPaging } from '../../api/paging';

async function fetchCentresFrom(api: ApiClient, offset: number): Promise<ServiceCentre[]> {
  const { items, nextOffset } = await api.callRoute('GET /service-centres', { query: { offset } });
  return nextOffset === null ? items : [...items, ...(await fetchCentresFrom(api, nextOffset))];
}

/** Every centre, for matching names on the phone. It takes one request per 50 centres. */
export function getAllCentresQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['all-centres'],
    queryFn: () => fetchCentresFrom(api, 0),
    // Unlike a duration, `static` also ignores the invalidation at each launch and reconnection.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < DAY_MS ? 'static' : 0),
    meta: { topics: [] },
  });
}

export function getAppointmentQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['appointment', id],
    queryFn: () => api.callRoute('GET /appointments/:id', { params: { id } }),
    meta: { topics: ['appointment'] },
  });
}

export function getSlotsQuery(api: ApiClient, centreId: string) {
  return queryOptions({
    queryKey: ['slots', centreId],
    queryFn: () => api.callRoute('GET /service-centres/:id/slots', { params: { id: centreId } }),
    // Other customers take seats without a live hint, so no earlier answer is shown again.
    gcTime: 0,
    meta: { topics: ['appointment', 'notification'], isTransient: true },
  });
}

export function useAppointment(id: string) {
  return useQuery(getAppointmentQuery(useApi(), id));
}

export function useSlots(centreId: string, initialData?: CentreSlots) {
  return useQuery({ ...getSlotsQuery(useApi(), centreId), initialData });
}

export function useLiveAppointments() {
  const api = useApi();
  return useQuery({
    queryKey: ['appointments'],
    queryFn: () => api.callRoute('GET /appointments', { query: { offset: 0 } }),
    meta: { topics: ['appointment'], isTransient: true },
  });
}

export function useCentreList(origin: Position | undefined, search: string, isEnabled: boolean) {
  const api = useApi();
  const isOnline = useConnectionStatus() === 'online';
  const filter = { lat: origin?.lat, lng: origin?.lng, search };
  return useInfiniteQuery({
    ...infiniteQueryOptions({
      queryKey: ['centres', filter],
      queryFn: ({ pageParam }) =>
        api.callRoute('GET /service-centres', { query: { ...filter, offset: pageParam } }),
      ...offsetPaging,
      gcTime: MINUTE_MS,
      meta: { topics: ['appointment'], isTransient: true },
    }),
    enabled: isEnabled,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useServiceHistory(vehicleId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['service-history', vehicleId],
    queryFn: ({ pageParam }) =>
      api.callRoute('GET /vehicles/:id/service-history', {
        params: { id: vehicleId },
        query: { offset: pageParam },
      }),
    ...offsetPaging,
    meta: { topics: ['appointment', 'vehicle'] },
  });
}

export function useWaitingListEntry(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['waiting-list-entry', id],
    queryFn: () => api.callRoute('GET /waiting-list-entries/:id', { params: { id } }),
    // It selects the flow that opens, so a refetch must not replace that flow midway.
    staleTime: 'static',
    gcTime: 0,
    meta: { topics: [], isTransient: true },
  });
}
