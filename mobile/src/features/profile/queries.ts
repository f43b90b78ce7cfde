import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { BodyOf } from '@vos/domain/contract';
import type { User } from '@vos/domain/profile/contract';
import { useApi } from '../../api/context';
import type { ApiClient } from '../../api/create-api-client';
import { readResendTime } from '../auth/read-resend-time';

function getProfileQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['profile'],
    queryFn: () => api.callRoute('GET /me', {}),
    meta: { topics: ['profile'] },
  });
}

export function useProfile() {
  return useQuery(getProfileQuery(useApi()));
}

function useProfileMutation<Input = void>(
  sendChange: (api: ApiClient, input: Input) => Promise<User>,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Changes are sent one at a time, so that the server gets quick taps in their order.
    scope: { id: 'profile' },
    mutationFn: (input: Input) => sendChange(api, input),
    onSuccess: (user) => void queryClient.setQueryData(getProfileQuery(api).queryKey, user),
  });
}

export function useUpdateProfile() {
  return useProfileMutation((api, body: BodyOf<'PATCH /me'>) =>
    api.callRoute('PATCH /me', { body }),
  );
}

export function useRequestEmailCode(onSent: (sent: { email: string; resendTime: number }) => void) {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      readResendTime(api.callRoute('POST /me/email/code', { body: { email } })),
    onSuccess: (resendTime, email) => onSent({ email, resendTime }),
  });
}

export function useConfirmEmail(email: string) {
  return useProfileMutation((api, code: string) =>
    api.callRoute('POST /me/email', { body: { email, code } }),
  );
}

export function useRemoveEmail() {
  return useProfileMutation((api) => api.callRoute('DELETE /me/email', {}));
}
