import { formatSignInSms } from '@vos/server/adapters/sign-in-sms-text';
import type { SignInSms, SmsSender } from '@vos/server/ports/sms-sender';

export class CapturingSmsSender implements SmsSender {
  /** Newest first. */
  readonly messages: { to: string; text: string }[] = [];
  isDown = false;

  sendCode(sms: SignInSms): Promise<void> {
    if (this.isDown)
      return Promise.reject(new Error(`SMS provider refused the message to ${sms.phone}`));
    this.messages.unshift({ to: sms.phone, text: formatSignInSms(sms) });
    return Promise.resolve();
  }
}
