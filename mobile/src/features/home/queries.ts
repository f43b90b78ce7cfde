import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/context';

export function useHome() {
  const api = useApi();
  return useQuery({
    queryKey: ['home'],
    queryFn: () => api.callRoute('GET /home', {}),
    meta: { topics: ['booking', 'vehicle', 'appointment', 'roadside', 'notification'] },
  });
}
