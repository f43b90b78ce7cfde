import { Type, type Static } from '@sinclair/typebox';
import { Booking } from '../bookings/contract';
import { bookingDocumentFields } from '../documents/contract';
import type { Endpoints } from '../http/endpoint';
import { IdParams } from '../http/schemas';

const BookingDetail = Type.Object({ ...Booking.properties, ...bookingDocumentFields });
export type BookingDetail = Static<typeof BookingDetail>;

export const bookingDetailContract = {
  'GET /bookings/:id': {
    summary: 'Get a booking with its history, documents and delivery updates',
    params: IdParams,
    response: BookingDetail,
  },
} satisfies Endpoints;
