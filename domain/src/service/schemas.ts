import { Type, type Static } from '@sinclair/typebox';
import {
  CalendarDate,
  Id,
  Latitude,
  Longitude,
  Nullable,
  StringEnum,
  Timestamp,
} from '../http/schemas';
import { APPOINTMENT_STATUSES, SERVICE_TYPES } from './appointment';

export const ServiceCentre = Type.Object({
  id: Id,
  name: Type.String(),
  address: Type.String(),
  city: Type.String(),
  lat: Latitude,
  lng: Longitude,
  phone: Type.String(),
});
export type ServiceCentre = Static<typeof ServiceCentre>;

export const Appointment = Type.Object({
  id: Id,
  vehicleId: Id,
  vehicle: Type.Object({ model: Type.String(), regNo: Nullable(Type.String()) }),
  centreId: Id,
  centre: ServiceCentre,
  serviceType: StringEnum(SERVICE_TYPES),
  slotStart: Timestamp,
  odometerKm: Type.Integer({ description: 'As the customer typed it' }),
  notes: Nullable(Type.String()),
  status: StringEnum(APPOINTMENT_STATUSES),
  finalOdometerKm: Nullable(Type.Integer({ description: 'As staff read it at the visit' })),
  workDone: Nullable(Type.String()),
});
export type Appointment = Static<typeof Appointment>;

/** A completed visit. It follows the vehicle on a resale, so it holds nothing that an owner wrote. */
export const ServiceRecord = Type.Object({
  id: Id,
  centreName: Type.String(),
  serviceType: StringEnum(SERVICE_TYPES),
  slotStart: Timestamp,
  finalOdometerKm: Type.Integer(),
  workDone: Nullable(Type.String()),
});
export type ServiceRecord = Static<typeof ServiceRecord>;

export const ServiceDue = Type.Object({
  dueOn: CalendarDate,
  dueKm: Type.Integer(),
  isEstimate: Type.Boolean({
    description: '`dueOn` is when the vehicle is expected to reach `dueKm`',
  }),
});
export type ServiceDue = Static<typeof ServiceDue>;

export const WaitingListEntry = Type.Object({
  id: Id,
  vehicleId: Id,
  centreId: Id,
  day: CalendarDate,
});
export type WaitingListEntry = Static<typeof WaitingListEntry>;

export const CentreSlots = Type.Object({
  openSlots: Type.Array(
    Type.Object({ start: Timestamp, capacity: Type.Integer(), booked: Type.Integer() }),
  ),
  fullDays: Type.Array(CalendarDate, { description: 'Days whose seats are all taken' }),
  waitingListEntries: Type.Array(WaitingListEntry, {
    description: "The customer's own, still waiting",
  }),
});
export type CentreSlots = Static<typeof CentreSlots>;
