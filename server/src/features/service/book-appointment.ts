import { getBookingWindow, isInWindow } from '@vos/domain/service/booking-window';
import type { Appointment } from '@vos/domain/service/schemas';
import { findOdometerError } from '@vos/domain/vehicles/odometer';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { matchIdempotencyKey } from '../../db/idempotency';
import { ApiError } from '../../http/api-error';
import type { RouteRequest } from '../../http/router';
import { vehicles } from '../vehicles/tables';
import { rethrowSeatError } from './rethrow-seat-error';
import { appointmentJson, findAppointment, isAppointmentLive } from './select-appointments';
import { slotHasRoom } from './select-slots';
import { appointments } from './tables';

type AppointmentRequest = RouteRequest<'POST /appointments'>;

// The `take_seat` trigger takes the seat atomically. The EXISTS is an optimization: it avoids the
// trigger's exception for a full slot, after which the pool would discard the connection.
function prepareInsert(db: Database) {
  const centreId = sql.placeholder('centreId');
  const slotStart = sql.placeholder('slotStart');
  const odometerKm = sql.placeholder('odometerKm');
  const inserted = db.$with('inserted', { appointment: appointmentJson.as('appointment') }).as(sql`
    INSERT INTO appointments (user_id, vehicle_id, centre_id, slot_start, odometer_km, service_type, notes, idempotency_key)
    SELECT user_id, id, ${centreId}, ${slotStart}, ${odometerKm},
           ${sql.placeholder('serviceType')}, nullif(${sql.placeholder('notes')}, ''), ${sql.placeholder('idempotencyKey')}
    FROM vehicles
    WHERE id = ${sql.placeholder('vehicleId')}
      AND user_id = ${sql.placeholder('userId')}
      AND odometer_km <= ${odometerKm}
      AND EXISTS (SELECT FROM service_slots WHERE centre_id = ${centreId} AND start = ${slotStart} AND ${slotHasRoom})
    FOR SHARE
    ON CONFLICT DO NOTHING
    RETURNING ${appointmentJson} AS appointment`);
  return db.with(inserted).select().from(inserted).prepare('book appointment');
}

async function explainRefusal(
  db: Database,
  { userId, body, now }: AppointmentRequest,
): Promise<ApiError> {
  const [vehicle] = await db
    .select({ odometerKm: vehicles.odometerKm, appointmentId: appointments.id })
    .from(vehicles)
    .leftJoin(appointments, and(eq(appointments.vehicleId, vehicles.id), isAppointmentLive))
    .where(and(eq(vehicles.id, body.vehicleId), eq(vehicles.userId, userId)));

  if (!vehicle) return new ApiError('NOT_FOUND');
  if (vehicle.appointmentId)
    return new ApiError('APPOINTMENT_EXISTS', { existingId: vehicle.appointmentId });
  if (findOdometerError(body.odometerKm, vehicle.odometerKm))
    return new ApiError('ODOMETER_BELOW_RECORD');
  if (!isInWindow(body.slotStart, getBookingWindow(now)))
    return new ApiError('OUTSIDE_BOOKING_WINDOW');
  return new ApiError('SLOT_UNAVAILABLE');
}

/** A booking is one prepared statement. Only a replay or a refusal runs more. */
export function prepareBookAppointment({ db }: Context) {
  const insertStatement = prepareInsert(db);

  async function insertAppointment({ userId, body, idempotencyKey, now }: AppointmentRequest) {
    if (!isInWindow(body.slotStart, getBookingWindow(now))) return undefined;
    const [row] = await insertStatement
      .execute({
        ...body,
        userId,
        idempotencyKey,
        slotStart: new Date(body.slotStart).toISOString(),
        notes: body.notes?.trim(),
      })
      .catch(rethrowSeatError);
    return row?.appointment;
  }

  return async function bookAppointment(request: AppointmentRequest): Promise<Appointment> {
    const appointment =
      (await insertAppointment(request)) ??
      (await findAppointment(db, matchIdempotencyKey(appointments, request)));
    if (!appointment) throw await explainRefusal(db, request);
    return appointment;
  };
}
