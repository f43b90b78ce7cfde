import {
  buildBookingBody,
  createAppointment,
  createCentre,
  createSlot,
  getDay,
  joinWaitingList,
} from '../../support/builders/service';
import { createOwnedVehicle } from '../../support/builders/vehicles';

async function createAppointmentPath(backend, owner) {
  const appointment = await createAppointment(backend, await createOwnedVehicle(backend, owner));
  return `/appointments/${appointment.id}`;
}

async function createWaitingListCase(backend, owner) {
  const vehicle = await createOwnedVehicle(backend, owner);
  const { body } = await joinWaitingList(
    { ...owner, vehicle },
    await createSlot(backend, { capacity: 0 }),
  );
  return { path: `/waiting-list-entries/${body.id}` };
}

export const serviceRouteCases = {
  'GET /service-centres/:id/slots': async (backend) => ({
    path: `/service-centres/${(await createCentre(backend)).id}/slots`,
    isShared: true,
  }),
  'GET /vehicles/:id/service-history': async (backend, owner) => ({
    path: `/vehicles/${(await createOwnedVehicle(backend, owner)).id}/service-history`,
  }),
  'POST /appointments': async (backend, owner) => ({
    path: '/appointments',
    body: buildBookingBody(await createOwnedVehicle(backend, owner), await createSlot(backend)),
  }),
  'GET /appointments/:id': async (backend, owner) => ({
    path: await createAppointmentPath(backend, owner),
  }),
  'POST /appointments/:id/cancel': async (backend, owner) => ({
    path: `${await createAppointmentPath(backend, owner)}/cancel`,
  }),
  'POST /appointments/:id/reschedule': async (backend, owner) => {
    const slot = await createSlot(backend);
    return {
      path: `${await createAppointmentPath(backend, owner)}/reschedule`,
      body: { centreId: slot.centre_id, slotStart: slot.start },
    };
  },
  'POST /waiting-list-entries': async (backend, owner) => ({
    path: '/waiting-list-entries',
    body: {
      vehicleId: (await createOwnedVehicle(backend, owner)).id,
      centreId: (await createCentre(backend)).id,
      day: getDay(backend, 3),
    },
  }),
  'GET /waiting-list-entries/:id': createWaitingListCase,
  'DELETE /waiting-list-entries/:id': createWaitingListCase,
};
