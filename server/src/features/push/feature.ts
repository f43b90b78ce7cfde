import type { Feature } from '../../feature';
import { checkPushReceipts, type ReceiptCheck } from './check-push-receipts';
import { deleteAbandonedPushes } from './delete-abandoned-pushes';
import { limitRetryDelays } from './limit-retry-delays';
import { registerPushToken } from './register-push-token';
import { sendPushBatch } from './send-push-batch';
import { PushDeferredError, sendPushes } from './send-pushes';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_urgent_push: { notificationId: string };
      send_push_batch: { batchId: string };
      check_push_receipts: ReceiptCheck;
    }
  }
}

export const pushFeature: Feature = {
  registerRoutes(router, context) {
    router.addRoute('PUT /me/push-token', (request) => registerPushToken(context, request));
  },

  createTasks: (context) => ({
    async send_urgent_push({ notificationId }) {
      const deferredIds = await sendPushes(context, [notificationId]);
      if (deferredIds.length > 0) throw new PushDeferredError(deferredIds.length);
    },
    send_push_batch: ({ batchId }) => sendPushBatch(context, batchId),
    check_push_receipts: (check) => checkPushReceipts(context, check),
    limit_push_retry_delays: () => limitRetryDelays(context),
    delete_abandoned_pushes: () => deleteAbandonedPushes(context),
  }),

  dedicatedTaskGroups: [['send_urgent_push'], ['send_push_batch', 'check_push_receipts']],

  schedules: [
    { task: 'limit_push_retry_delays', match: '* * * * *' },
    { task: 'delete_abandoned_pushes', match: '10 21 * * *' },
  ],
};
