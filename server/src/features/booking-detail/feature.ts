import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { selectBookingDetail } from './select-booking-detail';

export const bookingDetailFeature: Feature = {
  registerRoutes(router) {
    router.addRead('GET /bookings/:id', selectBookingDetail, requireFound);
  },
};
