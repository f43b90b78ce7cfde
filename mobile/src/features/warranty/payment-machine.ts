import { SECOND_MS } from '@vos/domain/values/duration';
import type { PurchaseStatus } from '@vos/domain/warranty/purchase';
import { assign, fromPromise, setup } from 'xstate';
import type { ChargeResult } from '../../ports/payment-provider';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const POLL_DURATION_MS = 60 * SECOND_MS;

export type CheckAction = 'confirm' | 'cancel';

interface PaymentInput {
  shouldCharge: boolean;
  charge: () => Promise<ChargeResult>;
  /** Has the server ask the provider, and resolves to the purchase as it then stands. */
  checkPayment: (action: CheckAction) => Promise<{ status: PurchaseStatus }>;
  reportFailure: (code: string) => void;
}

interface PaymentContext extends PaymentInput {
  checkAction: CheckAction;
}

export const paymentMachine = setup({
  types: {
    input: {} as PaymentInput,
    context: {} as PaymentContext,
    events: {} as { type: 'PAY' } | { type: 'CANCEL' },
  },
  actors: {
    charge: fromPromise(({ input }: { input: PaymentContext }) => input.charge()),
    checkPayment: fromPromise(({ input }: { input: PaymentContext }) =>
      input.checkPayment(input.checkAction),
    ),
  },
  actions: {
    reportFailure: ({ context }, code: string) => context.reportFailure(code),
  },
}).createMachine({
  id: 'payment',
  context: ({ input }) => ({ ...input, checkAction: 'confirm' }),
  initial: 'starting',
  states: {
    starting: {
      always: [
        { guard: ({ context }) => context.shouldCharge, target: 'charging' },
        { target: 'idle' },
      ],
    },

    idle: {
      on: {
        PAY: { target: 'charging', actions: assign({ checkAction: 'confirm' }) },
        CANCEL: { target: 'checking', actions: assign({ checkAction: 'cancel' }) },
      },
    },

    charging: {
      invoke: {
        src: 'charge',
        input: ({ context }) => context,
        onDone: [
          { guard: ({ event }) => event.output.status === 'SUCCEEDED', target: 'checking' },
          {
            guard: ({ event }) => event.output.status === 'DECLINED',
            target: 'checking',
            actions: [
              assign({ checkAction: 'cancel' }),
              { type: 'reportFailure', params: 'DECLINED' },
            ],
          },
          { target: 'checking', actions: assign({ checkAction: 'cancel' }) },
        ],
        // The money may have been taken, so an unknown result never cancels.
        onError: { target: 'checking' },
      },
    },

    checking: {
      after: {
        [POLL_DURATION_MS]: {
          target: 'idle',
          actions: { type: 'reportFailure', params: 'NO_RESPONSE' },
        },
      },
      initial: 'requesting',
      states: {
        requesting: {
          invoke: {
            src: 'checkPayment',
            input: ({ context }) => context,
            onDone: [
              { guard: ({ event }) => event.output.status === 'PENDING', target: 'waiting' },
              { target: '#payment.idle' },
            ],
            onError: 'waiting',
          },
        },
        waiting: { after: { [POLL_INTERVAL_MS]: 'requesting' } },
      },
    },
  },
});
