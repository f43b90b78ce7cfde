import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { BodyOf } from '@vos/domain/contract';
import type { WarrantyPurchase } from '@vos/domain/warranty/contract';
import { useApi } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../ports/services';
import type { CheckAction } from './payment-machine';

export function getPurchaseQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['warranty-purchase', id],
    queryFn: () => api.callRoute('GET /warranty-purchases/:id', { params: { id } }),
    meta: { topics: ['warranty', 'vehicle'] },
  });
}

export function usePurchase(id: string) {
  return useQuery(getPurchaseQuery(useApi(), id));
}

export function useCreatePurchase() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { device } = useServices();
  return useMutation({
    mutationFn: (body: BodyOf<'POST /warranty-purchases'>) =>
      api.callRoute('POST /warranty-purchases', { body, idempotencyKey: device.generateUuid() }),
    onSuccess: (purchase) =>
      queryClient.setQueryData(getPurchaseQuery(api, purchase.id).queryKey, purchase),
    // A refusal means that the vehicle's plans, prices or odometer are out of date too.
    onSettled: () => void refreshQueries(queryClient, 'warranty'),
  });
}

export function useCheckPayment(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: CheckAction) =>
      api.callRoute(`POST /warranty-purchases/:id/${action}`, { params: { id } }),
    onSuccess(purchase) {
      if (purchase.status === 'PENDING') return;
      queryClient.setQueryData(getPurchaseQuery(api, id).queryKey, purchase);
      void refreshQueries(queryClient, 'warranty');
    },
  });
}

export function useShareCertificate({ id, certificateNo }: WarrantyPurchase) {
  const api = useApi();
  const { fileSharer } = useServices();
  return useMutation({
    async mutationFn() {
      const content = await api.callRoute('GET /warranty-purchases/:id/certificate', {
        params: { id },
      });
      await fileSharer.shareFile({
        name: `${certificateNo ?? id}.pdf`,
        mediaType: 'application/pdf',
        content,
      });
    },
  });
}
