import { Type, type Static } from '@sinclair/typebox';
import { BODY_STYLES } from '../catalogue/body-styles';
import { Dealer } from '../catalogue/contract';
import type { Endpoints } from '../http/endpoint';
import { PageQuery, Page } from '../http/page';
import {
  CalendarDate,
  Id,
  Latitude,
  Longitude,
  Nullable,
  Paise,
  StringEnum,
  Text,
  Timestamp,
} from '../http/schemas';
import { MAX_REFERENCE_LENGTH } from '../values/limits';
import { DELIVERY_LEGS } from './delivery';
import { BOOKING_STAGES } from './stages';

export const BookingSummary = Type.Object({
  id: Id,
  bookingNo: Type.String(),
  model: Type.String(),
  variant: Type.String(),
  colour: Type.String(),
  bodyStyle: StringEnum(BODY_STYLES),
  stage: StringEnum(BOOKING_STAGES),
  etaDate: Nullable(CalendarDate),
});
export type BookingSummary = Static<typeof BookingSummary>;

const DeliveryUpdate = Type.Object({
  id: Id,
  leg: StringEnum(DELIVERY_LEGS),
  lat: Nullable(Latitude),
  lng: Nullable(Longitude),
  note: Type.String(),
  at: Timestamp,
});

const EtaChange = Type.Object({
  etaDate: Nullable(CalendarDate),
  reason: Nullable(Type.String()),
  at: Timestamp,
});

export const Booking = Type.Object({
  ...BookingSummary.properties,
  amountPaid: Paise,
  dealerId: Id,
  dealer: Dealer,
  vehicleId: Nullable(Id),
  stageHistory: Type.Array(Type.Object({ stage: StringEnum(BOOKING_STAGES), at: Timestamp })),
  etaHistory: Type.Array(EtaChange, { description: 'Newest first' }),
  deliveryUpdates: Type.Array(DeliveryUpdate, {
    description: 'The latest 50 by `at`, newest first',
  }),
  deliveryLegs: Type.Array(Type.Object({ leg: StringEnum(DELIVERY_LEGS), at: Timestamp }), {
    description: 'Each leg that has an update, with the time of its first',
  }),
  lastPosition: Nullable(DeliveryUpdate),
});
export type Booking = Static<typeof Booking>;

export const bookingContract = {
  'GET /bookings': {
    summary: 'List linked bookings, delivered and cancelled ones included, newest first',
    query: PageQuery,
    response: Page(BookingSummary),
  },
  'POST /bookings/link': {
    summary: 'Link a booking by its number, or a vehicle by its registration number or VIN',
    body: Type.Object({ reference: Text(MAX_REFERENCE_LENGTH) }),
    response: Type.Object({ bookingId: Nullable(Id), vehicleId: Nullable(Id) }),
    errors: ['REFERENCE_NOT_FOUND', 'BOOKING_PHONE_MISMATCH', 'RATE_LIMITED'],
  },
} satisfies Endpoints;
