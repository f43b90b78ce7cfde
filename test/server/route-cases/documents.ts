import { createLinkedBooking } from '../../support/builders/bookings';
import { drawQuadrants } from '../../support/images';

export const documentRouteCases = {
  'PUT /bookings/:id/documents/:type': async (backend, owner) => ({
    path: `/bookings/${(await createLinkedBooking(backend, owner)).id}/documents/PAN`,
    body: await drawQuadrants().jpeg().toBuffer(),
    headers: { 'content-type': 'image/jpeg' },
  }),
  'GET /bookings/:id/document-views': async (backend, owner) => ({
    path: `/bookings/${(await createLinkedBooking(backend, owner)).id}/document-views`,
  }),
};
