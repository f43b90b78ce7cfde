import type { Endpoints } from '../http/endpoint';

export const bookingDocumentFields = {};

export const documentContract = {} satisfies Endpoints;
