import type { Endpoints } from '../http/endpoint';

export const vehicleWarrantyFields = {};

export const warrantyContract = {} satisfies Endpoints;
