import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/context';

export function useProfile() {
  const api = useApi();
  return useQuery({
    queryKey: ['profile'],
    queryFn: () => api.callRoute('GET /me', {}),
    meta: { topics: ['profile'] },
  });
}
