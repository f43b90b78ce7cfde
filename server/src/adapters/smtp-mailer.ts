import { SECOND_MS } from '@vos/domain/values/duration';
import { str } from 'envalid';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';
import { smtpUrl } from '../setting-validators';
import { parseEnvironment, type Environment } from '../settings';

export const SMTP_SETTING_SPECS = { SMTP_URL: smtpUrl(), MAIL_FROM: str() };

const TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(environment: Environment): Mailer {
  const settings = parseEnvironment(environment, SMTP_SETTING_SPECS);
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail({ to, ...content }) {
      // An address object keeps nodemailer from parsing `to` as a list of recipients.
      await transport.sendMail({
        ...content,
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
      });
    },
  };
}
