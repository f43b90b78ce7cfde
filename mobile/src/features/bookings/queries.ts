import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { offsetPaging } from '../../api/paging';
import { refreshQueries } from '../../api/query-client';

export function getBookingQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['booking', id],
    queryFn: () => api.callRoute('GET /bookings/:id', { params: { id } }),
    meta: { topics: ['booking'] },
  });
}

export function getBookingListQuery(api: ApiClient) {
  return infiniteQueryOptions({
    queryKey: ['bookings'],
    queryFn: ({ pageParam }) => api.callRoute('GET /bookings', { query: { offset: pageParam } }),
    ...offsetPaging,
    meta: { topics: ['booking'] },
  });
}

export function useBooking(id: string) {
  return useQuery(getBookingQuery(useApi(), id));
}

export function useBookingList() {
  return useInfiniteQuery(getBookingListQuery(useApi()));
}

export function useLinkBooking() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reference: string) =>
      api.callRoute('POST /bookings/link', { body: { reference } }),
    onSuccess: () => void refreshQueries(queryClient),
  });
}
