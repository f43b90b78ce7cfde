import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/context';
import { useServices } from '../../ports/services';
import { useSessionManager } from '../auth/session-manager';

export function useDownloadData() {
  const api = useApi();
  const { fileSharer } = useServices();
  return useMutation({
    mutationFn: async () => {
      const content = JSON.stringify(await api.callRoute('GET /me/data', {}), null, 2);
      await fileSharer.shareFile({ name: 'my-data.json', mediaType: 'application/json', content });
    },
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: useSessionManager().deleteAccount });
}
