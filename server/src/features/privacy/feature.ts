import type { Feature } from '../../feature';
import { deleteAccount } from './delete-account';
import { exportData } from './export-data';
import { purgeExpiredRecords } from './purge-expired-records';

export const privacyFeature: Feature = {
  registerRoutes(router, context) {
    router.addRoute('GET /me/data', (request) => exportData(context, request));
    router.addRoute('DELETE /me', (request) => deleteAccount(context, request));
  },
  createTasks: (context) => ({ purge_expired_records: () => purgeExpiredRecords(context) }),
  schedules: [{ task: 'purge_expired_records', match: '47 * * * *' }],
};
