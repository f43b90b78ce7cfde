import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../api/context';
import { offsetPaging } from '../../api/paging';
import { refreshQueries } from '../../api/query-client';

export function useInbox() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) =>
      api.callRoute('GET /notifications', { query: { offset: pageParam } }),
    ...offsetPaging,
    // The server writes the texts in the profile's language.
    meta: { topics: ['notification', 'profile'] },
  });
}

export function useNotification(id: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['notification', id],
    queryFn: id ? () => api.callRoute('GET /notifications/:id', { params: { id } }) : skipToken,
    gcTime: 0,
    meta: { topics: [], isTransient: true },
  });
}

export function useMarkRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, includeOlder }: { id: string; includeOlder?: boolean }) =>
      api.callRoute('PUT /notifications/:id/read', { params: { id }, body: { includeOlder } }),
    onSuccess: () => refreshQueries(queryClient, 'notification'),
  });
}
