import { str } from 'envalid';
import type { SmsSender } from '../ports/sms-sender';
import { httpUrl } from '../setting-validators';
import { parseEnvironment, type Environment } from '../settings';
import { postToSmsProvider } from './post-to-sms-provider';
import { ProviderError } from './provider-error';

export const MSG91_SETTING_SPECS = {
  MSG91_AUTH_KEY: str(),
  MSG91_TEMPLATE_ID_EN: str(),
  MSG91_TEMPLATE_ID_HI: str(),
  MSG91_BASE_URL: httpUrl({ default: 'https://control.msg91.com' }),
};

export function createMsg91SmsSender(environment: Environment): SmsSender {
  const settings = parseEnvironment(environment, MSG91_SETTING_SPECS);
  const templateIds = { en: settings.MSG91_TEMPLATE_ID_EN, hi: settings.MSG91_TEMPLATE_ID_HI };

  return {
    async sendCode({ phone, code, language }) {
      const { isSuccess, status, fields } = await postToSmsProvider(
        `${settings.MSG91_BASE_URL}/api/v5/flow/`,
        {
          headers: { authkey: settings.MSG91_AUTH_KEY, 'content-type': 'application/json' },
          body: JSON.stringify({
            template_id: templateIds[language],
            short_url: '0',
            recipients: [{ mobiles: phone.replace('+', ''), code }],
          }),
        },
      );
      // MSG91 also reports failures with HTTP 200.
      if (!isSuccess || fields.type !== 'success') throw new ProviderError(`MSG91 HTTP ${status}`);
    },
  };
}
