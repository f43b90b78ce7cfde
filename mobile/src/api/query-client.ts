import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Topic } from '@vos/domain/live/messages';
import { SECOND_MS } from '@vos/domain/values/duration';
import { ignoreError } from '../lib/ignore-error';
import type { FileStore } from '../ports/file-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** A live hint on any of these refetches the query. */
      topics: Topic[];
      /** Keeps the query out of the saved cache. */
      isTransient?: boolean;
    };
  }
}

export const CACHE_PATH = 'cache.json';

const CACHE_FORMAT_VERSION = '1';
const STALE_TIME_MS = 30 * SECOND_MS;
const SAVE_INTERVAL_MS = SECOND_MS / 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client owns retries. `always` fails a write at once instead of queueing it offline.
      queries: {
        retry: false,
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      // A pending write whose screen has closed is checked every `gcTime`, so 0 would be a busy loop.
      mutations: { networkMode: 'always', gcTime: SECOND_MS },
    },
  });
}

/** Restores one customer's saved cache, or drops it if unreadable, and keeps it saved. */
export async function loadQueryClient(files: FileStore): Promise<QueryClient> {
  const queryClient = createQueryClient();

  const persistence = {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    // The default would drop a query's data as soon as a refresh of it fails.
    dehydrateOptions: {
      shouldDehydrateQuery: (query: Query) =>
        query.state.data !== undefined && !query.meta?.isTransient,
    },
    persister: createAsyncStoragePersister({
      key: CACHE_PATH,
      throttleTime: SAVE_INTERVAL_MS,
      storage: {
        getItem: (path) => files.readText(path),
        setItem: (path, text) => files.writeFile(path, text),
        removeItem: (path) => files.deleteFile(path),
      },
    }),
  };
  await persistQueryClientRestore(persistence).catch(() => queryClient.clear());
  await queryClient.invalidateQueries();
  persistQueryClientSubscribe(persistence);
  return queryClient;
}

/** Refetches the visible queries of `topic`, or of all topics, and marks the others stale. */
export async function refreshQueries(queryClient: QueryClient, topic?: Topic): Promise<void> {
  const filters = {
    predicate: (query: Query) => !topic || Boolean(query.meta?.topics.includes(topic)),
  };
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' });
  const refreshing = queryClient.invalidateQueries(filters, { cancelRefetch: false });

  // A running request may predate the change. Cancelling it would delay the screen on a slow link,
  // so it finishes and runs again.
  const repeats = runningQueries.map(async (query) => {
    await query.promise?.catch(ignoreError);
    await queryClient.invalidateQueries(
      { queryKey: query.queryKey, exact: true },
      { cancelRefetch: false },
    );
  });
  await Promise.all([refreshing, ...repeats]);
}
