import { CODE_LIFETIME_MS } from '@vos/domain/auth/one-time-code';
import { SECOND_MS } from '@vos/domain/values/duration';
import { str } from 'envalid';
import type { SmsSender } from '../ports/sms-sender';
import { httpUrl } from '../setting-validators';
import { parseEnvironment, type Environment } from '../settings';
import { postToSmsProvider } from './post-to-sms-provider';
import { ProviderError } from './provider-error';
import { formatSignInSms } from './sign-in-sms-text';

export const TWILIO_SETTING_SPECS = {
  TWILIO_ACCOUNT_SID: str(),
  TWILIO_AUTH_TOKEN: str(),
  TWILIO_FROM: str(),
  TWILIO_BASE_URL: httpUrl({ default: 'https://api.twilio.com' }),
};

const MESSAGING_SERVICE_SID = /^MG[\da-f]{32}$/;
const ACCEPTED_STATUSES: unknown[] = ['accepted', 'queued', 'sending', 'sent', 'delivered'];

export function createTwilioSmsSender(environment: Environment): SmsSender {
  const settings = parseEnvironment(environment, TWILIO_SETTING_SPECS);
  const url = `${settings.TWILIO_BASE_URL}/2010-04-01/Accounts/${settings.TWILIO_ACCOUNT_SID}/Messages.json`;
  const credentials = Buffer.from(`${settings.TWILIO_ACCOUNT_SID}:${settings.TWILIO_AUTH_TOKEN}`);
  const senderField = MESSAGING_SERVICE_SID.test(settings.TWILIO_FROM)
    ? 'MessagingServiceSid'
    : 'From';

  return {
    async sendCode(sms) {
      const { isSuccess, status, fields } = await postToSmsProvider(url, {
        headers: { authorization: `Basic ${credentials.toString('base64')}` },
        body: new URLSearchParams({
          To: sms.phone,
          [senderField]: settings.TWILIO_FROM,
          Body: formatSignInSms(sms),
          ValidityPeriod: String(CODE_LIFETIME_MS / SECOND_MS),
        }),
      });
      if (isSuccess && ACCEPTED_STATUSES.includes(fields.status)) return;

      const errorCode = fields.code ?? fields.error_code;
      const detail = typeof errorCode === 'number' ? `, error ${errorCode}` : '';
      throw new ProviderError(`Twilio HTTP ${status}${detail}`);
    },
  };
}
