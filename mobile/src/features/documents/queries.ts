import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { formatBoxes } from '@vos/domain/documents/box';
import { useApi } from '../../api/context';
import { offsetPaging } from '../../api/paging';
import { refreshQueries } from '../../api/query-client';
import { sendBytes, type ByteTransfer } from '../../api/send-bytes';
import { getBookingQuery } from '../bookings/queries';
import type { Upload } from './queue/upload-queue';

export function useDocumentViews(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['document-views', id],
    queryFn: ({ pageParam: offset }) =>
      api.callRoute('GET /bookings/:id/document-views', { params: { id }, query: { offset } }),
    ...offsetPaging,
    meta: { topics: ['booking'] },
  });
}

export function useSendPhoto() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async ({ id, bookingId, type, boxes }: Upload, transfer: ByteTransfer): Promise<void> => {
    const uploaded = await api.callRoute(
      'PUT /bookings/:id/documents/:type',
      { params: { id: bookingId, type }, query: { boxes: formatBoxes(boxes) }, idempotencyKey: id },
      (request) => sendBytes(request, transfer),
    );

    // The photo leaves the queue now, and the old status must not show until the refetch ends.
    queryClient.setQueryData(
      getBookingQuery(api, bookingId).queryKey,
      (booking) =>
        booking && {
          ...booking,
          documents: booking.documents.map((other) => (other.type === type ? uploaded : other)),
        },
    );
    void refreshQueries(queryClient, 'booking');
  };
}
