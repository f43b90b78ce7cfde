import { bookingImport } from './bookings';
import { centreImport } from './centres';
import { dealerImport } from './dealers';
import { modelImport } from './models';
import { ownerImport } from './owners';
import { planImport } from './plans';

/** In loading order: a kind refers only to those before it. */
export const IMPORT_KINDS = {
  models: modelImport,
  dealers: dealerImport,
  centres: centreImport,
  plans: planImport,
  owners: ownerImport,
  bookings: bookingImport,
};

export type ImportKindName = keyof typeof IMPORT_KINDS;
