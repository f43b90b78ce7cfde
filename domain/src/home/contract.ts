import { Type, type Static } from '@sinclair/typebox';
import { BookingSummary } from '../bookings/contract';
import { bookingDocumentFields } from '../documents/contract';
import type { Endpoints } from '../http/endpoint';
import { homeNotificationFields } from '../notifications/contract';
import { homeRoadsideFields } from '../roadside/contract';
import { homeServiceFields, homeVehicleServiceFields } from '../service/contract';
import { Vehicle } from '../vehicles/contract';

const Home = Type.Object({
  bookings: Type.Array(Type.Object({ ...BookingSummary.properties, ...bookingDocumentFields }), {
    description: 'Bookings that are neither delivered nor cancelled',
  }),
  hasPastBookings: Type.Boolean(),
  vehicles: Type.Array(Type.Object({ ...Vehicle.properties, ...homeVehicleServiceFields })),
  ...homeServiceFields,
  ...homeRoadsideFields,
  ...homeNotificationFields,
});
export type Home = Static<typeof Home>;

export const homeContract = {
  'GET /home': { summary: 'Get everything that the Home screen shows', response: Home },
} satisfies Endpoints;
