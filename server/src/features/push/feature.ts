import type { Feature } from '../../feature';
import { registerPushToken } from './register-push-token';
import { sendPush } from './send-push';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_push: { notificationId: string };
    }
  }
}

export const pushFeature: Feature = {
  registerRoutes(router, context) {
    router.addRoute('PUT /me/push-token', (request) => registerPushToken(context, request));
  },

  createTasks: (context) => ({
    send_push: ({ notificationId }) => sendPush(context, notificationId),
  }),
};
