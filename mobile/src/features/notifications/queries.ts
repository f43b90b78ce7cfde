import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { NotificationTarget } from '@vos/domain/notifications/target';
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

/** A push holds no notification's id, so this marks the recent ones that open the same record. */
export function useMarkTargetRead() {
  const api = useApi();
  const markRead = useMarkRead().mutateAsync;
  return useMutation({
    async mutationFn(target: NotificationTarget) {
      const { items } = await api.callRoute('GET /notifications', { query: { offset: 0 } });
      const unread = items.filter(
        ({ isRead, data }) => !isRead && data.screen === target.screen && data.id === target.id,
      );
      await Promise.all(unread.map(({ id }) => markRead({ id })));
    },
  });
}
