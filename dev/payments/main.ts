import { parseEnvironment, port } from '@vos/server/settings';
import { startPaymentService } from './start-payment-service';

const { PAYMENTS_PORT } = parseEnvironment(process.env, { PAYMENTS_PORT: port({ default: 4100 }) });
const { url } = await startPaymentService({ port: PAYMENTS_PORT });
console.log(`The fake payment provider listens at ${url}`);
