import type { Feature } from '../../feature';
import { recordCrashReport } from './record-crash-report';

export const crashReportFeature: Feature = {
  registerRoutes(router, context) {
    router.addRoute('POST /crash-reports', (request) => recordCrashReport(context, request));
  },
};
