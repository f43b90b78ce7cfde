import type { Endpoints } from '../http/endpoint';

export const crashReportContract = {} satisfies Endpoints;
