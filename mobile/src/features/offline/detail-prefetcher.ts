import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../../api/context';
import { ignoreError } from '../../lib/ignore-error';
import { useHome } from '../home/queries';
import { prefetchDetails } from './prefetch-details';

/** Prefetches after each successful fetch of Home. A component, so that it re-renders no other. */
export function DetailPrefetcher(): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useHome();
  const home = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => {
    if (home) prefetchDetails({ api, queryClient }, home, dataUpdatedAt).catch(ignoreError);
  }, [api, queryClient, home, dataUpdatedAt]);
  return null;
}
