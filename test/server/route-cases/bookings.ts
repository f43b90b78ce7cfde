import { createLinkedBooking } from '../../support/builders/bookings';
import { createOwnedVehicle } from '../../support/builders/vehicles';

export const bookingRouteCases = {
  'GET /bookings/:id': async (backend, owner) => ({
    path: `/bookings/${(await createLinkedBooking(backend, owner)).id}`,
  }),
  'GET /vehicles/:id': async (backend, owner) => ({
    path: `/vehicles/${(await createOwnedVehicle(backend, owner)).id}`,
  }),
};
