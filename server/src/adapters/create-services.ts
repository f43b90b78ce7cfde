import { destination } from 'pino';
import type { SenderTable, SenderTables, Services } from '../services';
import { ConfigurationError, readSettings, type Environment } from '../settings';
import { createSmtpMailer } from './smtp-mailer';

/** Builds the services that the settings in `environment` name. */
export function createServices(environment: Environment, senders: SenderTables): Services {
  const { SMS_SENDER, PUSH_SENDER, SMTP_URL } = readSettings(environment);

  function createSender<Sender>(setting: string, name: string, table: SenderTable<Sender>): Sender {
    const create = Object.hasOwn(table, name) ? table[name] : undefined;
    if (create) return create(environment);
    const names = Object.keys(table).join(', ');
    throw new ConfigurationError(
      `${setting} is invalid: expected one of ${names}, received "${name}"`,
    );
  }

  return {
    clock: { now: () => new Date() },
    logDestination: destination({ sync: false }),
    smsSender: createSender('SMS_SENDER', SMS_SENDER, senders.sms),
    pushSender: PUSH_SENDER ? createSender('PUSH_SENDER', PUSH_SENDER, senders.push) : undefined,
    mailer: SMTP_URL ? createSmtpMailer(environment) : undefined,
  };
}
