import type { Language } from '@vos/domain/values/language';

export interface SignInSms {
  /** E.164. */
  phone: string;
  code: string;
  language: Language;
}

/** Takes no free text, since Indian operators deliver only registered (DLT) templates. */
export interface SmsSender {
  /** Rejects unless the provider accepted the message. */
  sendCode(sms: SignInSms): Promise<void>;
}
