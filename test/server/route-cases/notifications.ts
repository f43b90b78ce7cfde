import { createNotification } from '../../support/builders/notifications';

export const notificationRouteCases = {
  'GET /notifications/:id': async (backend, owner) => ({
    path: `/notifications/${(await createNotification(backend, owner)).id}`,
  }),
  'PUT /notifications/:id/read': async (backend, owner) => ({
    path: `/notifications/${(await createNotification(backend, owner)).id}/read`,
    body: { includeOlder: true },
  }),
};
