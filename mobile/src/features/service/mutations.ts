import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { BodyOf } from '@vos/domain/contract';
import type { Appointment } from '@vos/domain/service/schemas';
import type { RequestInput } from '../../api/build-request';
import { useApi } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { refreshQueries } from '../../api/query-client';
import { getAppointmentQuery, getSlotsQuery } from './queries';

function useAppointmentMutation<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<Appointment>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess(appointment) {
      void refreshQueries(queryClient, 'appointment');
      queryClient.setQueryData(getAppointmentQuery(api, appointment.id).queryKey, appointment);
    },
    // A refusal means that a slot, the appointment or the vehicle changed since it was shown.
    onError: () => void refreshQueries(queryClient),
  });
}

export function useBookAppointment() {
  return useAppointmentMutation((api, request: RequestInput<'POST /appointments'>) =>
    api.callRoute('POST /appointments', request),
  );
}

export function useRescheduleAppointment(id: string) {
  return useAppointmentMutation((api, body: BodyOf<'POST /appointments/:id/reschedule'>) =>
    api.callRoute('POST /appointments/:id/reschedule', { params: { id }, body }),
  );
}

export function useCancelAppointment(id: string) {
  return useAppointmentMutation((api) =>
    api.callRoute('POST /appointments/:id/cancel', { params: { id } }),
  );
}

/** Leaves the waiting list if `entryId` is given, and joins it otherwise. */
export function useToggleWaitingList(
  body: BodyOf<'POST /waiting-list-entries'>,
  entryId: string | undefined,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(idempotencyKey: string) {
      if (entryId)
        await api.callRoute('DELETE /waiting-list-entries/:id', { params: { id: entryId } });
      else await api.callRoute('POST /waiting-list-entries', { body, idempotencyKey });
    },
    onSettled: () => queryClient.invalidateQueries(getSlotsQuery(api, body.centreId)),
  });
}
