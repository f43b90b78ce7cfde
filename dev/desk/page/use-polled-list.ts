import { useQuery } from '@tanstack/react-query';

const POLL_INTERVAL_MS = 1000;

export function usePolledList<Item>(path: string): Item[] {
  const { data = [] } = useQuery({
    queryKey: [path],
    queryFn: async () => {
      const response = await fetch(path);
      if (!response.ok) throw new Error(`GET ${path} returned ${response.status}`);
      return (await response.json()) as Item[];
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data;
}
