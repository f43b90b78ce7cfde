import { useMutation } from '@tanstack/react-query';
import { SECOND_MS } from '@vos/domain/values/duration';
import { useApi } from '../../api/context';
import { ApiFailure } from '../../api/failure';
import { useLanguage } from '../../i18n/use-strings';
import { useSessionManager } from './session-manager';

export interface SentCode {
  phone: string;
  /** By the phone's clock, in epoch milliseconds. */
  resendTime: number;
}

export function useRequestCode(onSent: (sentCode: SentCode) => void) {
  const api = useApi();
  const language = useLanguage();

  async function requestCode(phone: string): Promise<number> {
    try {
      return (await api.callRoute('POST /auth/code', { body: { phone, language } }))
        .resendAfterSeconds;
    } catch (error) {
      // The previous code is still on its way, as after a lost reply, so the customer can enter it.
      if (error instanceof ApiFailure && error.code === 'RESEND_TOO_SOON')
        return error.extensions.retryAfterSeconds ?? 0;
      throw error;
    }
  }

  return useMutation({
    mutationFn: requestCode,
    onSuccess: (waitSeconds, phone) =>
      onSent({ phone, resendTime: Date.now() + waitSeconds * SECOND_MS }),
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
