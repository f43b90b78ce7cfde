import { Type, type TNumber } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Page, PageQuery } from '../http/page';
import {
  Id,
  IdParams,
  Latitude,
  Longitude,
  Nullable,
  StringEnum,
  Text,
  Timestamp,
} from '../http/schemas';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../values/limits';
import { Vehicle } from '../vehicles/contract';
import { MAX_ODOMETER_KM } from '../vehicles/odometer';
import { SERVICE_TYPES } from './appointment';
import {
  Appointment,
  CentreSlots,
  ServiceCentre,
  ServiceDue,
  ServiceRecord,
  WaitingListEntry,
} from './schemas';

/** Defaults to null, since a prepared read needs a value for each of its placeholders. */
function OptionalCoordinate(schema: TNumber) {
  return Type.Optional(Type.Unsafe<number>({ ...Nullable(schema), default: null }));
}

export const homeServiceFields = {
  appointments: Type.Array(Appointment, { description: 'REQUESTED or CONFIRMED, soonest first' }),
};

export const homeVehicleServiceFields = { serviceDue: ServiceDue, appointmentId: Nullable(Id) };

export const vehicleServiceFields = {
  serviceDue: ServiceDue,
  appointment: Nullable(Appointment),
  serviceHistory: Type.Array(ServiceRecord, { description: 'The latest 3 visits, newest first' }),
};

export const serviceContract = {
  'GET /service-centres': {
    summary: 'List service centres, nearest to `lat` and `lng` first, or by name without them',
    query: Type.Object({
      ...PageQuery.properties,
      lat: OptionalCoordinate(Latitude),
      lng: OptionalCoordinate(Longitude),
      search: Type.Optional({ ...Text(MAX_NAME_LENGTH), default: '' }),
    }),
    response: Type.Object({ ...Page(ServiceCentre).properties, lastUsed: Nullable(ServiceCentre) }),
  },
  'GET /service-centres/:id/slots': {
    summary: 'List the slots that have room, from tomorrow up to 30 days ahead',
    params: IdParams,
    response: CentreSlots,
  },
  'GET /vehicles/:id/service-history': {
    summary: "List a vehicle's completed visits, newest first",
    params: IdParams,
    query: PageQuery,
    response: Page(ServiceRecord),
  },
  'GET /appointments': {
    summary: 'List REQUESTED and CONFIRMED appointments, soonest first',
    query: PageQuery,
    response: Page(Appointment),
  },
  'GET /appointments/:id': {
    summary: 'Get an appointment',
    params: IdParams,
    response: Appointment,
  },
  'POST /appointments': {
    summary: 'Book a seat in a slot',
    idempotent: true,
    body: Type.Object({
      vehicleId: Id,
      centreId: Id,
      serviceType: StringEnum(SERVICE_TYPES),
      slotStart: Timestamp,
      odometerKm: Type.Integer({ minimum: 0, maximum: MAX_ODOMETER_KM }),
      notes: Type.Optional(Nullable(Text(MAX_NOTES_LENGTH))),
    }),
    status: 201,
    response: Appointment,
    errors: [
      'NOT_FOUND',
      'OUTSIDE_BOOKING_WINDOW',
      'ODOMETER_BELOW_RECORD',
      'APPOINTMENT_EXISTS',
      'SLOT_UNAVAILABLE',
    ],
  },
  'POST /appointments/:id/reschedule': {
    summary: 'Move an appointment to another slot, at the same centre unless `centreId` is given',
    params: IdParams,
    body: Type.Object({ slotStart: Timestamp, centreId: Type.Optional(Id) }),
    response: Appointment,
    errors: [
      'APPOINTMENT_CLOSED',
      'CHANGE_DEADLINE_PASSED',
      'OUTSIDE_BOOKING_WINDOW',
      'SLOT_UNAVAILABLE',
    ],
  },
  'POST /appointments/:id/cancel': {
    summary: 'Cancel an appointment and free its seat',
    params: IdParams,
    response: Appointment,
    errors: ['APPOINTMENT_CLOSED', 'CHANGE_DEADLINE_PASSED'],
  },
  'POST /waiting-list-entries': {
    summary: 'Ask to be notified when a slot opens on a full day',
    idempotent: true,
    body: Type.Omit(WaitingListEntry, ['id']),
    status: 201,
    response: WaitingListEntry,
    errors: ['NOT_FOUND', 'OUTSIDE_BOOKING_WINDOW', 'DAY_HAS_ROOM', 'RATE_LIMITED'],
  },
  'GET /waiting-list-entries/:id': {
    summary: 'Get a waiting list entry with what booking or rescheduling on its day needs',
    params: IdParams,
    response: Type.Object({
      ...WaitingListEntry.properties,
      vehicle: Vehicle,
      centre: ServiceCentre,
      appointment: Nullable(Appointment),
      slots: CentreSlots,
    }),
  },
  'DELETE /waiting-list-entries/:id': { summary: 'Leave the waiting list', params: IdParams },
} satisfies Endpoints;
