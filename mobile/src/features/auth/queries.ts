import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/context';
import { useLanguage } from '../../i18n/use-strings';
import { readResendTime } from './read-resend-time';
import { useSessionManager } from './session-manager';

export interface SentCode {
  phone: string;
  /** By the phone's clock, in epoch milliseconds. */
  resendTime: number;
}

export function useRequestCode(onSent: (sentCode: SentCode) => void) {
  const api = useApi();
  const language = useLanguage();
  return useMutation({
    mutationFn: (phone: string) =>
      readResendTime(api.callRoute('POST /auth/code', { body: { phone, language } })),
    onSuccess: (resendTime, phone) => onSent({ phone, resendTime }),
  });
}

export function useSubmitCode(phone: string) {
  const api = useApi();
  const language = useLanguage();
  const sessionManager = useSessionManager();

  return useMutation({
    mutationFn: async (code: string) => {
      const { token, user } = await api.callRoute('POST /auth/session', {
        body: { phone, code, language },
      });
      await sessionManager.signIn({ token, userId: user.id });
    },
  });
}
