import type { Endpoints } from '../http/endpoint';

export const homeServiceFields = {};

export const vehicleServiceFields = {};

export const serviceContract = {} satisfies Endpoints;
