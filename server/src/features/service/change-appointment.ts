import { findChangeRefusal } from '@vos/domain/service/appointment';
import type { Appointment } from '@vos/domain/service/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError, requireFound } from '../../http/api-error';
import { rethrowSeatError } from './rethrow-seat-error';
import { findAppointment } from './select-appointments';
import { appointments } from './tables';

type AppointmentRow = typeof appointments.$inferSelect;

export async function lockOwnAppointment(
  tx: Queryable,
  userId: string,
  id: string,
): Promise<AppointmentRow> {
  const [appointment] = await tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.id, id), eq(appointments.userId, userId)))
    .for('no key update');
  return requireFound(appointment);
}

export function requireChangeAllowed(appointment: AppointmentRow, now: Date): void {
  const refusal = findChangeRefusal(appointment, now);
  if (refusal) throw new ApiError(refusal);
}

/** Triggers move the seat and, seeing `app.is_customer_write`, do not notify the customer. */
export async function updateAsCustomer(
  tx: Queryable,
  id: string,
  changes: Partial<AppointmentRow>,
): Promise<void> {
  await tx.execute(sql`SET LOCAL app.is_customer_write = 'on'`);
  await tx.update(appointments).set(changes).where(eq(appointments.id, id)).catch(rethrowSeatError);
}

export async function getAppointment(tx: Queryable, id: string): Promise<Appointment> {
  return requireFound(await findAppointment(tx, eq(appointments.id, id)));
}
