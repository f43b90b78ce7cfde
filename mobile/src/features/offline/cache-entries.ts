import type { DataTag, QueryClient, QueryKey } from '@tanstack/react-query';
import { HOUR_MS } from '@vos/domain/values/duration';
import { isServerUnreachable } from '../../api/failure';

const MAX_AGE_MS = 6 * HOUR_MS;

/** An entry stored here is for offline use: its screen still refetches when it opens. */
function markStale(queryClient: QueryClient, queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

export function matchesSummary<Summary extends object>(record: NoInfer<Summary>, summary: Summary) {
  const fieldNames = Object.keys(summary) as (keyof Summary)[];
  return fieldNames.every((name) => JSON.stringify(record[name]) === JSON.stringify(summary[name]));
}

/** Stores `data` from another response, unless the entry is newer or on screen. */
export function copyToCache<Data>(
  queryClient: QueryClient,
  { queryKey }: { queryKey: DataTag<QueryKey, Data, Error> },
  data: NoInfer<Data>,
  updatedAt: number,
): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query && (query.isActive() || query.state.dataUpdatedAt >= updatedAt)) return;
  queryClient.setQueryData<Data>(queryKey, data, { updatedAt });
  markStale(queryClient, queryKey);
}

/**
 * Fetches an entry that is missing, older than `MAX_AGE_MS` or fails `isCurrent`, and resolves with
 * its state. Rejects only when the server is unreachable, since further requests would fail too.
 */
export async function fetchIfOutdated<Data>(
  queryClient: QueryClient,
  queryKey: DataTag<QueryKey, Data, Error>,
  isCurrent: (data: Data) => boolean,
  fetchData: () => Promise<unknown>,
) {
  const { data, dataUpdatedAt = 0 } = queryClient.getQueryState<Data>(queryKey) ?? {};
  // The age is negative after the phone's clock is set back.
  if (!data || Math.abs(Date.now() - dataUpdatedAt) > MAX_AGE_MS || !isCurrent(data)) {
    try {
      await fetchData();
    } catch (error) {
      if (isServerUnreachable(error)) throw error;
    }
    markStale(queryClient, queryKey);
  }
  return queryClient.getQueryState<Data>(queryKey);
}
