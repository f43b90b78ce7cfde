import { Type, type Static } from '@sinclair/typebox';
import { Dealer } from '../catalogue/contract';
import type { Endpoints } from '../http/endpoint';
import { IdParams, Nullable } from '../http/schemas';
import { vehicleServiceFields } from '../service/contract';
import { Vehicle } from '../vehicles/contract';
import { vehicleWarrantyFields } from '../warranty/contract';

const VehicleDetail = Type.Object({
  ...Vehicle.properties,
  dealer: Nullable(Dealer),
  ...vehicleServiceFields,
  ...vehicleWarrantyFields,
});
export type VehicleDetail = Static<typeof VehicleDetail>;

export const vehicleDetailContract = {
  'GET /vehicles/:id': {
    summary: 'Get a vehicle with its warranty cover and service history',
    params: IdParams,
    response: VehicleDetail,
  },
} satisfies Endpoints;
