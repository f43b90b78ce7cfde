import { buildRoadsideBody, createRoadsideRequest } from '../../support/builders/roadside';
import { createOwnedVehicle } from '../../support/builders/vehicles';

async function createRequestPath(backend, owner) {
  const request = await createRoadsideRequest(owner, await createOwnedVehicle(backend, owner));
  return `/roadside-requests/${request.id}`;
}

export const roadsideRouteCases = {
  'POST /roadside-requests': async (backend, owner) => ({
    path: '/roadside-requests',
    body: buildRoadsideBody(await createOwnedVehicle(backend, owner)),
  }),
  'GET /roadside-requests/:id': async (backend, owner) => ({
    path: await createRequestPath(backend, owner),
  }),
  'POST /roadside-requests/:id/cancel': async (backend, owner) => ({
    path: `${await createRequestPath(backend, owner)}/cancel`,
  }),
};
