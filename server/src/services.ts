import type { DestinationStream } from 'pino';
import type { Clock } from './ports/clock';
import type { Mailer } from './ports/mailer';
import type { PaymentGateway } from './ports/payment-gateway';
import type { PushSender } from './ports/push-sender';
import type { SmsSender } from './ports/sms-sender';
import type { Environment } from './settings';

/** What an entry point hands to `startServer`. */
export interface Services {
  clock: Clock;
  logDestination: DestinationStream;
  smsSender: SmsSender;
  pushSender?: PushSender;
  mailer?: Mailer;
  paymentGateway?: PaymentGateway;
}

/** Factories by the name that a setting gives. Each reads its own settings from `environment`. */
export type SenderTable<Sender> = Record<string, (environment: Environment) => Sender>;

export interface SenderTables {
  sms: SenderTable<SmsSender>;
  push: SenderTable<PushSender>;
}
