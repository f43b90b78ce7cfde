import { Id, Paise, StringEnum, Text } from '@vos/domain/http/schemas';
import { SECOND_MS } from '@vos/domain/values/duration';
import fastify, { type FastifyInstance } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import { Ledger, type Charge } from './ledger';
import { findCardName } from './test-cards';

// Longer than the timeouts of the server and the phone.
const SLOW_RESPONSE_DELAY_MS = 15 * SECOND_MS;

/** `slow` carries a request out and delays its response. `down` answers 503 and does nothing. */
const MODES = ['up', 'slow', 'down'] as const;

interface ServiceState {
  mode: (typeof MODES)[number];
  ledger: Ledger;
}

function requireBody(properties: Record<string, object>) {
  return { schema: { body: { type: 'object', properties, required: Object.keys(properties) } } };
}

function registerProviderRoutes(app: FastifyInstance, state: ServiceState): void {
  const { ledger } = state;

  app.addHook('onRequest', async (_request, reply) => {
    if (state.mode === 'down') await reply.code(503).send();
  });
  app.addHook('onSend', async () => {
    if (state.mode === 'slow') await setTimeout(SLOW_RESPONSE_DELAY_MS, undefined, { ref: false });
  });

  app.post<{ Body: Charge & { cardNumber: string } }>(
    '/charges',
    requireBody({
      purchaseId: Id,
      amount: Paise,
      currency: Text(3),
      cardNumber: { type: 'string' },
    }),
    ({ body: { cardNumber, ...charge } }, reply) => {
      switch (findCardName(cardNumber)) {
        case 'approved':
          ledger.captureCharge(charge);
          return reply.code(201).send();
        case 'responseLost':
          ledger.captureCharge(charge);
          return reply.code(504).send();
        case 'paidLate':
          ledger.scheduleLateCapture(charge);
          return reply.code(504).send();
        default:
          return reply.code(402).send();
      }
    },
  );
  app.get<{ Params: { id: string } }>('/purchases/:id', ({ params }) => ({
    payment: ledger.findPayment(params.id),
  }));
  app.post<{ Params: { id: string } }>('/payments/:id/refund', ({ params }, reply) =>
    reply.code(ledger.refundPayment(params.id) ? 204 : 404).send(),
  );
}

/** For a test or benchmark in another process. These routes answer in every mode. */
function registerControlRoutes(app: FastifyInstance, state: ServiceState): void {
  app.get('/control/ledger', () => state.ledger.listPayments());
  app.put<{ Body: Pick<ServiceState, 'mode'> }>(
    '/control/mode',
    requireBody({ mode: StringEnum(MODES) }),
    ({ body }, reply) => {
      state.mode = body.mode;
      return reply.code(204).send();
    },
  );
  app.post('/control/capture-late-charges', (_request, reply) => {
    state.ledger.captureLateCharges();
    return reply.code(204).send();
  });
}

/** The fake payment provider, which phone and server reach separately as they would a real one. */
export async function startPaymentService({ host = '127.0.0.1', port = 0 } = {}) {
  const state: ServiceState = { mode: 'up', ledger: new Ledger() };
  const app = fastify({ forceCloseConnections: true });
  registerControlRoutes(app, state);
  await app.register(async (scope) => registerProviderRoutes(scope, state));

  return Object.assign(state, { url: await app.listen({ host, port }), stop: () => app.close() });
}
