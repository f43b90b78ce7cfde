import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { selectVehicleDetail } from './select-vehicle-detail';

export const vehicleDetailFeature: Feature = {
  registerRoutes(router) {
    router.addRead('GET /vehicles/:id', selectVehicleDetail, requireFound);
  },
};
