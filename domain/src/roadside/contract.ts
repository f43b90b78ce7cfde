import type { Endpoints } from '../http/endpoint';

export const homeRoadsideFields = {};

export const roadsideContract = {} satisfies Endpoints;
