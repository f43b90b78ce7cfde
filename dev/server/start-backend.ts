import { createServices } from '@vos/server/adapters/create-services';
import { senders } from '@vos/server/adapters/senders';
import type { Services } from '@vos/server/services';
import { readSettings, type Environment } from '@vos/server/settings';
import { startServer } from '@vos/server/start-server';
import { randomBytes } from 'node:crypto';
import { createStaffPool, prepareDatabase } from '../database/prepare-database';
import { createFakePaymentGateway } from '../payments/fake-payment-gateway';
import { startPaymentService } from '../payments/start-payment-service';
import { CapturingPushSender } from './capturing-push-sender';
import { CapturingSmsSender } from './capturing-sms-sender';
import { startMailServer } from './start-mail-server';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The real server on a disposable database, with stand-ins for outside services. Dev and tests share it. */
export async function startBackend(
  overrides: Environment,
  serviceOverrides: Partial<Services> = {},
) {
  const sms = new CapturingSmsSender();
  const push = new CapturingPushSender();
  const mail = await startMailServer();

  const environment = {
    CODE_HASH_KEY: randomBytes(32).toString('hex'),
    STAFF_API_KEY: randomBytes(32).toString('hex'),
    SMS_SENDER: 'capture',
    PUSH_SENDER: 'capture',
    SMTP_URL: mail.url,
    MAIL_FROM: 'care@maker.example',
    ...overrides,
  };
  const settings = readSettings(environment);
  const payments = await startPaymentService({ host: settings.HOST });
  const services: Services = {
    ...createServices(environment, {
      sms: { ...senders.sms, capture: () => sms },
      push: { ...senders.push, capture: () => push },
    }),
    paymentGateway: createFakePaymentGateway(payments.url),
    ...serviceOverrides,
  };

  await prepareDatabase(settings.DATABASE_URL);
  const server = await startServer(settings, services);
  const staff = createStaffPool(settings.DATABASE_URL);

  async function stop(): Promise<void> {
    await server.stop();
    await Promise.all([staff.end(), mail.stop(), payments.stop()]);
  }

  return {
    url: server.url,
    environment,
    settings,
    services,
    server,
    staff,
    sms,
    push,
    mail,
    payments,
    stop,
  };
}
