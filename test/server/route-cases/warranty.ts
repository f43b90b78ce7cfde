import { buyPlan, createPurchase, createVehicleWithPlan } from '../../support/builders/warranty';

function buildPendingCase(pathSuffix) {
  return async (backend, owner) => {
    const { order } = await createVehicleWithPlan(backend, owner);
    const purchase = await createPurchase(owner, order);
    return { path: `/warranty-purchases/${purchase.id}${pathSuffix}` };
  };
}

export const warrantyRouteCases = {
  'GET /vehicles/:id/warranty-plans': async (backend, owner) => {
    const { vehicle } = await createVehicleWithPlan(backend, owner);
    return { path: `/vehicles/${vehicle.id}/warranty-plans` };
  },
  'POST /warranty-purchases': async (backend, owner) => {
    const { order } = await createVehicleWithPlan(backend, owner);
    return { path: '/warranty-purchases', body: order };
  },
  'GET /warranty-purchases/:id': buildPendingCase(''),
  'POST /warranty-purchases/:id/confirm': buildPendingCase('/confirm'),
  'POST /warranty-purchases/:id/cancel': buildPendingCase('/cancel'),
  'GET /warranty-purchases/:id/certificate': async (backend, owner) => {
    const { order } = await createVehicleWithPlan(backend, owner);
    const purchase = await buyPlan(backend, owner, order);
    return { path: `/warranty-purchases/${purchase.id}/certificate` };
  },
};
