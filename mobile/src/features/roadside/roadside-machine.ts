import type { NewRoadsideRequest } from '@vos/domain/roadside/contract';
import type { RoadsideIssue } from '@vos/domain/roadside/requests';
import type { LandmarkSuggestion } from '@vos/domain/roadside/suggest-landmarks';
import { MINUTE_MS, SECOND_MS } from '@vos/domain/values/duration';
import { assign, fromPromise, setup, type SnapshotFrom } from 'xstate';
import { ApiFailure, getFailureCode, isServerUnreachable } from '../../api/failure';
import type { Locator } from '../../ports/locator';
import {
  buildRequestBody,
  getDraftLocation,
  hasLocation,
  isPrecise,
  type RequestDraft,
} from './request-draft';

const SLOW_FIX_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = 3 * SECOND_MS;

// An app that is suspended with the sheet open can resume hours later, somewhere else.
const FIX_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const RETRY_WINDOW_MS = 30 * MINUTE_MS;

interface Input extends Pick<RequestDraft, 'vehicleId'> {
  locator: Locator;
  /** Shared by every attempt, so that a lost response cannot result in a second request. */
  idempotencyKey: string;
  sendRequest: (body: NewRoadsideRequest, idempotencyKey: string) => Promise<{ id: string }>;
  /** `isDuplicate` means that the server refused the request in favour of the live one, `id`. */
  onConfirmed: (request: { id: string; isDuplicate: boolean }) => void;
}

interface Context extends Input, RequestDraft {
  /** Stays true after a late fix, so that the field does not move while the owner types. */
  isLandmarkOffered: boolean;
  /** Epoch milliseconds on the phone's clock. */
  retryDeadline: number;
  failure?: unknown;
}

export type RoadsideEvent =
  | { type: 'selectVehicle'; vehicleId: string | undefined }
  | { type: 'selectIssue'; issue: RoadsideIssue }
  | { type: 'typeLandmark'; landmark: string }
  | { type: 'pickSuggestion'; suggestion: LandmarkSuggestion | undefined }
  | { type: 'retryLocation' }
  | { type: 'submit' };

function getExistingId(error: unknown): string | undefined {
  return error instanceof ApiFailure ? error.extensions.existingId : undefined;
}

function isOutcomeUnknown(error: unknown): boolean {
  return isServerUnreachable(error) || getFailureCode(error) === 'INTERNAL_ERROR';
}

async function submitDraft(context: Context) {
  try {
    const { id } = await context.sendRequest(buildRequestBody(context), context.idempotencyKey);
    return { id, isDuplicate: false };
  } catch (error) {
    const existingId = getExistingId(error);
    if (!existingId) throw error;
    return { id: existingId, isDuplicate: true };
  }
}

/** Locates the phone and submits the request in parallel, so that neither waits for the other. */
export const roadsideMachine = setup({
  types: { input: {} as Input, context: {} as Context, events: {} as RoadsideEvent },
  actors: {
    findPosition: fromPromise(({ input }: { input: Locator }) => input.findPosition()),
    submitDraft: fromPromise(({ input }: { input: Context }) => submitDraft(input)),
  },
  actions: {
    offerLandmarkIfNeeded: assign({
      isLandmarkOffered: ({ context }) =>
        context.isLandmarkOffered || !isPrecise(getDraftLocation(context)),
    }),
  },
}).createMachine({
  id: 'roadside',
  type: 'parallel',
  context: ({ input }) => ({
    ...input,
    issue: 'BREAKDOWN',
    landmark: '',
    isLandmarkOffered: false,
    retryDeadline: 0,
  }),
  states: {
    location: {
      initial: 'locating',
      states: {
        locating: {
          after: { [SLOW_FIX_MS]: { actions: 'offerLandmarkIfNeeded' } },
          invoke: {
            src: 'findPosition',
            input: ({ context }) => context.locator,
            onDone: {
              target: 'settled',
              actions: assign({ locationResult: ({ event }) => event.output }),
            },
          },
        },
        settled: {
          entry: 'offerLandmarkIfNeeded',
          after: {
            [FIX_REFRESH_INTERVAL_MS]: {
              guard: ({ context }) => context.locationResult?.status === 'found',
              target: 'locating',
            },
            // Without a data connection, a first GPS fix can outlast the locator's timeout.
            [RETRY_DELAY_MS]: {
              guard: ({ context }) => context.locationResult?.status === 'unavailable',
              target: 'locating',
            },
          },
          on: {
            retryLocation: { target: 'locating', actions: assign({ locationResult: undefined }) },
          },
        },
      },
    },

    request: {
      initial: 'editing',
      states: {
        editing: {
          on: {
            selectVehicle: { actions: assign({ vehicleId: ({ event }) => event.vehicleId }) },
            selectIssue: { actions: assign({ issue: ({ event }) => event.issue }) },
            typeLandmark: {
              actions: assign({
                landmark: ({ event }) => event.landmark,
                pickedSuggestion: undefined,
              }),
            },
            pickSuggestion: {
              actions: assign({ pickedSuggestion: ({ event }) => event.suggestion }),
            },
            submit: [
              {
                guard: ({ context }) => hasLocation(context),
                target: 'sending',
                actions: assign({
                  failure: undefined,
                  retryDeadline: () => Date.now() + RETRY_WINDOW_MS,
                }),
              },
              { target: '.missingLocation', actions: 'offerLandmarkIfNeeded' },
            ],
          },
          initial: 'idle',
          states: {
            idle: {},
            missingLocation: {
              always: { guard: ({ context }) => hasLocation(context), target: 'idle' },
            },
          },
        },
        sending: {
          invoke: {
            src: 'submitDraft',
            input: ({ context }) => context,
            onDone: {
              target: 'confirmed',
              actions: ({ context, event }) => context.onConfirmed(event.output),
            },
            onError: { target: 'failed', actions: assign({ failure: ({ event }) => event.error }) },
          },
        },
        failed: {
          always: { guard: ({ context }) => !isOutcomeUnknown(context.failure), target: 'editing' },
          after: {
            [RETRY_DELAY_MS]: [
              { guard: ({ context }) => Date.now() < context.retryDeadline, target: 'sending' },
              { target: 'editing' },
            ],
          },
        },
        confirmed: { type: 'final' },
      },
    },
  },
});

export type RoadsideSnapshot = SnapshotFrom<typeof roadsideMachine>;

/** True from the first attempt that got no verdict until an attempt gets one. */
export function isUnconfirmed(snapshot: RoadsideSnapshot): boolean {
  return snapshot.context.failure !== undefined && !snapshot.matches({ request: 'editing' });
}

export function isCallHighlighted({ context }: RoadsideSnapshot): boolean {
  const lacksFix = context.isLandmarkOffered && context.locationResult?.status !== 'found';
  return lacksFix || context.failure !== undefined;
}
