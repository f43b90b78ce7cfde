// A server process that kills itself at the provider call that its first argument names.
import { readSettings } from '@vos/server/settings';
import { startServer } from '@vos/server/start-server';
import { createFakePaymentGateway } from '../../dev/payments/fake-payment-gateway';
import { CapturingSmsSender } from '../../dev/server/capturing-sms-sender';

const [crashStep, paymentServiceUrl] = process.argv.slice(2);
const gateway = createFakePaymentGateway(paymentServiceUrl);

function crashAt(step) {
  if (step === crashStep) process.kill(process.pid, 'SIGKILL');
}

function addCrashPoints(method) {
  return async (id, signal) => {
    crashAt(`before ${method}`);
    const result = await gateway[method](id, signal);
    crashAt(`after ${method}`);
    return result;
  };
}

const server = await startServer(readSettings(process.env), {
  clock: { now: () => new Date() },
  logDestination: { write: () => undefined },
  smsSender: new CapturingSmsSender(),
  paymentGateway: {
    findPayment: addCrashPoints('findPayment'),
    refundPayment: addCrashPoints('refundPayment'),
  },
});
process.send(server.url);
