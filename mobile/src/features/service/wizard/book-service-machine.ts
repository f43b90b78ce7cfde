import type { Place } from '@vos/domain/places/places';
import type { ServiceType } from '@vos/domain/service/appointment';
import type { Appointment, ServiceCentre } from '@vos/domain/service/schemas';
import { SECOND_MS } from '@vos/domain/values/duration';
import { toIndiaDate } from '@vos/domain/values/india-time';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import { isOdometerJump } from '@vos/domain/vehicles/odometer';
import { assign, fromPromise, raise, setup } from 'xstate';
import { getFailureCode, type FailureCode } from '../../../api/failure';
import {
  buildBookingRequest,
  toOrigin,
  type WizardContext,
  type WizardInput,
} from './wizard-context';

export type WizardEvent =
  | { type: 'SELECT_VEHICLE'; vehicle: Vehicle }
  | { type: 'SELECT_TOWN'; town: Place }
  | { type: 'SELECT_CENTRE'; centre: ServiceCentre }
  | { type: 'EDIT'; changes: { serviceType?: ServiceType; odometerText?: string; notes?: string } }
  | { type: 'SUBMIT_ODOMETER'; odometerKm: number; storedKm: number }
  | { type: 'SELECT_SLOT'; slotStart: string }
  | { type: 'CHANGE_TOWN' | 'USE_LOCATION' | 'CONFIRM' | 'BACK' | 'EXIT' | 'STAY' };

// A known position arrives sooner, so the list is fetched once and does not reorder under a finger.
export const POSITION_WAIT_MS = SECOND_MS;

export const bookServiceMachine = setup({
  types: { input: {} as WizardInput, context: {} as WizardContext, events: {} as WizardEvent },
  actors: {
    findPosition: fromPromise(({ input }: { input: WizardContext }) =>
      input.locator.findPosition(),
    ),
    bookAppointment: fromPromise<Appointment, WizardContext>(({ input }) =>
      input.bookAppointment(buildBookingRequest(input)),
    ),
  },
  guards: {
    hasFailedWith: ({ context }, code: FailureCode) => getFailureCode(context.failure) === code,
    canExit: ({ context }) => context.isConfirmingExit || !(context.odometerText || context.notes),
  },
  actions: {
    clearFailure: assign({ failure: undefined }),
    selectTown: assign({ origin: (_, town: Place) => ({ lat: town.lat, lng: town.lng, town }) }),
  },
}).createMachine({
  id: 'wizard',
  context: ({ input }) => ({
    ...input,
    serviceType: 'PERIODIC',
    odometerText: '',
    notes: '',
    isConfirmingExit: false,
  }),
  initial: 'starting',
  on: {
    EDIT: { actions: assign(({ event }) => event.changes) },
    EXIT: [
      { guard: 'canExit', target: '.exited' },
      { actions: assign({ isConfirmingExit: true }) },
    ],
    // Reached only from the first step, since each later one handles BACK itself.
    BACK: { actions: raise({ type: 'EXIT' }) },
    STAY: { actions: assign({ isConfirmingExit: false }) },
  },
  states: {
    starting: {
      always: [
        { guard: ({ context }) => context.canChooseVehicle, target: 'vehicle' },
        { guard: ({ context }) => !context.centre, target: 'centre' },
        'details',
      ],
    },
    vehicle: {
      on: {
        SELECT_VEHICLE: {
          target: 'centre',
          actions: assign(({ context, event: { vehicle } }) => ({
            vehicle,
            odometerText: vehicle.id === context.vehicle.id ? context.odometerText : '',
          })),
        },
      },
    },
    centre: {
      initial: 'starting',
      on: {
        SELECT_CENTRE: {
          target: 'details',
          actions: assign(({ context, event: { centre } }) =>
            centre.id === context.centre?.id
              ? {}
              : { centre, day: undefined, slotStart: undefined },
          ),
        },
        SELECT_TOWN: {
          target: '.located',
          actions: { type: 'selectTown', params: ({ event }) => event.town },
        },
        CHANGE_TOWN: 'town',
        BACK: { guard: ({ context }) => context.canChooseVehicle, target: 'vehicle' },
      },
      states: {
        starting: {
          always: [
            { guard: ({ context }) => context.origin === undefined, target: 'locating' },
            'located',
          ],
        },
        locating: {
          invoke: {
            src: 'findPosition',
            input: ({ context }) => context,
            onDone: {
              target: 'located',
              actions: assign({ origin: ({ event }) => toOrigin(event.output) }),
            },
          },
          initial: 'blocking',
          states: { blocking: { after: { [POSITION_WAIT_MS]: 'background' } }, background: {} },
        },
        located: {},
      },
    },
    town: {
      on: {
        SELECT_TOWN: {
          target: 'centre',
          actions: { type: 'selectTown', params: ({ event }) => event.town },
        },
        USE_LOCATION: { target: 'centre', actions: assign({ origin: undefined }) },
        BACK: 'centre',
      },
    },
    details: {
      exit: 'clearFailure',
      initial: 'editing',
      states: {
        editing: {
          on: {
            SUBMIT_ODOMETER: [
              {
                guard: ({ context, event }) =>
                  event.odometerKm !== context.odometerKm &&
                  isOdometerJump(event.odometerKm, event.storedKm),
                target: 'confirmingJump',
                actions: assign({ odometerKm: ({ event }) => event.odometerKm }),
              },
              {
                target: '#wizard.slot',
                actions: assign({ odometerKm: ({ event }) => event.odometerKm }),
              },
            ],
            BACK: '#wizard.centre',
          },
        },
        confirmingJump: {
          on: {
            CONFIRM: '#wizard.slot',
            BACK: { target: 'editing', actions: assign({ odometerKm: undefined }) },
          },
        },
      },
    },
    slot: {
      exit: 'clearFailure',
      on: {
        SELECT_SLOT: {
          target: 'review',
          actions: assign(({ context, event: { slotStart } }) => ({
            slotStart,
            day: toIndiaDate(slotStart),
            idempotencyKey: context.device.generateUuid(),
          })),
        },
        BACK: 'details',
      },
    },
    review: { exit: 'clearFailure', on: { CONFIRM: 'submitting', BACK: 'slot' } },
    submitting: {
      on: { BACK: {}, EXIT: {} },
      invoke: {
        src: 'bookAppointment',
        input: ({ context }) => context,
        onDone: {
          target: 'booked',
          actions: assign({ appointmentId: ({ event }) => event.output.id }),
        },
        onError: { target: 'failed', actions: assign({ failure: ({ event }) => event.error }) },
      },
    },
    failed: {
      always: [
        { guard: { type: 'hasFailedWith', params: 'SLOT_UNAVAILABLE' }, target: 'slot' },
        { guard: { type: 'hasFailedWith', params: 'OUTSIDE_BOOKING_WINDOW' }, target: 'slot' },
        { guard: { type: 'hasFailedWith', params: 'ODOMETER_BELOW_RECORD' }, target: 'details' },
        'review',
      ],
    },
    booked: { type: 'final' },
    exited: { type: 'final' },
  },
});
