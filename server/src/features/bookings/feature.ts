import { toPage } from '../../db/json';
import type { Feature } from '../../feature';
import { linkBooking } from './link-booking';
import { selectBookingPage } from './select-bookings';

const EDITABLE_COLUMNS =
  'registered_phone, customer_name, model, variant, colour, dealer_id, amount_paid, stage, eta_date, eta_reason, vin';

export const bookingFeature: Feature = {
  registerRoutes(router, context) {
    router.addRead('GET /bookings', selectBookingPage, toPage);
    router.addRoute('POST /bookings/link', (request) => linkBooking(context, request));
  },

  staffGrants: {
    bookings: [
      'SELECT',
      `INSERT (booking_no, ${EDITABLE_COLUMNS})`,
      `UPDATE (${EDITABLE_COLUMNS})`,
    ],
    delivery_updates: [
      'SELECT',
      'INSERT (booking_id, leg, lat, lng, note, at)',
      'UPDATE (leg, lat, lng, note, at)',
    ],
  },
};
