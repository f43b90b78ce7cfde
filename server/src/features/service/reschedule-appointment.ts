import { isLiveStatus } from '@vos/domain/service/appointment';
import { getBookingWindow, isInWindow } from '@vos/domain/service/booking-window';
import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { ApiError } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import {
  getAppointment,
  lockOwnAppointment,
  requireChangeAllowed,
  updateAsCustomer,
} from './change-appointment';

/** A repeat changes nothing, so a request whose response was lost can be sent again. */
export function rescheduleAppointment(
  { db }: Context,
  { userId, params, body, now }: RouteRequest<'POST /appointments/:id/reschedule'>,
) {
  return runTransaction(db, async (tx) => {
    const appointment = await lockOwnAppointment(tx, userId, params.id);
    const centreId = body.centreId ?? appointment.centreId;
    const slotStart = new Date(body.slotStart);
    const isRepeat =
      isLiveStatus(appointment.status) &&
      centreId === appointment.centreId &&
      slotStart.getTime() === appointment.slotStart.getTime();

    if (!isRepeat) {
      requireChangeAllowed(appointment, now);
      if (!isInWindow(slotStart, getBookingWindow(now)))
        throw new ApiError('OUTSIDE_BOOKING_WINDOW');
      await updateAsCustomer(tx, appointment.id, { centreId, slotStart });
    }
    return getAppointment(tx, appointment.id);
  });
}
