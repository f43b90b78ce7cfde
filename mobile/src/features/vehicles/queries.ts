import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useApi } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { offsetPaging } from '../../api/paging';

export function getVehicleQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['vehicle', id],
    queryFn: () => api.callRoute('GET /vehicles/:id', { params: { id } }),
    meta: { topics: ['vehicle', 'appointment', 'warranty'] },
  });
}

export function getVehicleListQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ['vehicles'],
    queryFn: ({ pageParam }) => api.callRoute('GET /vehicles', { query: { offset: pageParam } }),
    ...offsetPaging,
    meta: { topics: ['vehicle'] },
  });
}

export function useVehicle(id: string) {
  return useQuery(getVehicleQuery(useApi(), id));
}

/** Shows the list without ever starting a request. Pair it with `useVehicleList`. */
export function useCachedVehicleList() {
  return useInfiniteQuery({ ...getVehicleListQuery(useApi()), enabled: false });
}

/** Makes no request while its screen is hidden, since Home's response keeps the list current. */
export function useVehicleList() {
  return useInfiniteQuery({ ...getVehicleListQuery(useApi()), subscribed: useIsFocused() });
}
