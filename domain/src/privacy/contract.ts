import type { Endpoints } from '../http/endpoint';

export const privacyContract = {} satisfies Endpoints;
