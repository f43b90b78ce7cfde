import { toPage } from '../../db/json';
import type { Feature } from '../../feature';
import { selectVehiclePage } from './select-vehicles';

export const vehicleFeature: Feature = {
  registerRoutes(router) {
    router.addRead('GET /vehicles', selectVehiclePage, toPage);
  },

  staffGrants: {
    vehicles: [
      'SELECT',
      'INSERT (registered_phone, reg_no, vin, model, variant, colour, dealer_id, delivered_on, odometer_km)',
      'UPDATE (registered_phone, reg_no, delivered_on, odometer_km)',
    ],
  },
};
