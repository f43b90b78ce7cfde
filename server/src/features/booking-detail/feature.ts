import type { Feature } from '../../feature';
import { selectBookingDetail } from './select-booking-detail';

export const bookingDetailFeature: Feature = {
  registerRoutes(router) {
    router.addDirectRead('GET /bookings/:id', selectBookingDetail);
  },
};
