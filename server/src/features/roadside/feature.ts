import type { Feature } from '../../feature';
import { cancelRequest } from './cancel-request';
import { eraseOldLocations } from './erase-old-locations';
import { requestHelp } from './request-help';
import { selectRequest } from './select-requests';

const EDITABLE_COLUMNS = 'status, eta_min, responder_name, responder_phone';

export const roadsideFeature: Feature = {
  registerRoutes(router, context) {
    router.addRoute('POST /roadside-requests', (request) => requestHelp(context, request));
    router.addDirectRead('GET /roadside-requests/:id', selectRequest);
    router.addRoute('POST /roadside-requests/:id/cancel', (request) =>
      cancelRequest(context, request),
    );
  },

  createTasks: (context) => ({ erase_roadside_locations: () => eraseOldLocations(context) }),
  // 11:00 in India, since cancelling a forgotten request sends an urgent push.
  schedules: [{ task: 'erase_roadside_locations', match: '30 5 * * *' }],

  staffGrants: {
    roadside_requests: [
      'SELECT',
      `INSERT (vehicle_id, issue, lat, lng, landmark, ${EDITABLE_COLUMNS})`,
      `UPDATE (${EDITABLE_COLUMNS})`,
    ],
  },
};
