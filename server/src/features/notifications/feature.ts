import { toPage } from '../../db/json';
import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { markNotificationsRead } from './mark-notifications-read';
import { selectNotification, selectNotificationPage, toNotification } from './select-notifications';

export const notificationFeature: Feature = {
  registerRoutes(router, context) {
    router.addRead('GET /notifications', selectNotificationPage, (rows, request) =>
      toPage(rows.map(toNotification), request),
    );
    router.addRead('GET /notifications/:id', selectNotification, (row) =>
      toNotification(requireFound(row)),
    );
    router.addRoute('PUT /notifications/:id/read', (request) =>
      markNotificationsRead(context, request),
    );
  },
};
