import type { Feature } from '../../feature';

export const crashReportFeature: Feature = {};
