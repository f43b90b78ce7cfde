import { bookingRouteCases } from './bookings';
import { documentRouteCases } from './documents';
import { notificationRouteCases } from './notifications';
import { roadsideRouteCases } from './roadside';
import { serviceRouteCases } from './service';
import { warrantyRouteCases } from './warranty';

/**
 * For each route that takes an id: a function that creates records for `owner` and returns a valid
 * `{ path, body, headers }` naming them. `isShared: true` marks ids that belong to no customer.
 */
export const routeCases = {
  ...bookingRouteCases,
  ...documentRouteCases,
  ...serviceRouteCases,
  ...roadsideRouteCases,
  ...warrantyRouteCases,
  ...notificationRouteCases,
};
