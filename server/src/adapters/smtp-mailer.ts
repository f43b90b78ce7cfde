import { SECOND_MS } from '@vos/domain/values/duration';
import { str, url } from 'envalid';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';
import { parseEnvironment, type Environment } from '../settings';

const TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(environment: Environment): Mailer {
  const settings = parseEnvironment(environment, { SMTP_URL: url(), MAIL_FROM: str() });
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
