import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import type { RouteRequest } from '../../http/router';
import {
  getAppointment,
  lockOwnAppointment,
  requireChangeAllowed,
  updateAsCustomer,
} from './change-appointment';

/** A repeat changes nothing, so a request whose response was lost can be sent again. */
export function cancelAppointment(
  { db }: Context,
  { userId, params, now }: RouteRequest<'POST /appointments/:id/cancel'>,
) {
  return runTransaction(db, async (tx) => {
    const appointment = await lockOwnAppointment(tx, userId, params.id);
    if (appointment.status !== 'CANCELLED') {
      requireChangeAllowed(appointment, now);
      await updateAsCustomer(tx, appointment.id, { status: 'CANCELLED' });
    }
    return getAppointment(tx, appointment.id);
  });
}
