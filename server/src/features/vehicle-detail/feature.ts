import type { Feature } from '../../feature';
import { selectVehicleDetail } from './select-vehicle-detail';

export const vehicleDetailFeature: Feature = {
  registerRoutes(router) {
    router.addDirectRead('GET /vehicles/:id', selectVehicleDetail);
  },
};
