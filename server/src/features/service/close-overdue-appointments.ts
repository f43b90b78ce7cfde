import { DAY_MS } from '@vos/domain/values/duration';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { isAppointmentLive } from './select-appointments';
import { appointments } from './tables';

const GRACE_PERIOD_MS = 2 * DAY_MS;

/** Closes what staff left open, so that it stops blocking the vehicle's next appointment. */
export async function closeOverdueAppointments({ db, clock }: Context): Promise<void> {
  const isOverdue = and(
    isAppointmentLive,
    lte(appointments.slotStart, new Date(clock.now().getTime() - GRACE_PERIOD_MS)),
  );
  const closedStatus = sql`CASE ${appointments.status} WHEN 'REQUESTED' THEN 'CANCELLED' ELSE 'NO_SHOW' END::appointment_status`;

  const overdue = await db.select({ id: appointments.id }).from(appointments).where(isOverdue);
  // One row a statement, so that a backlog of any size stays within the statement timeout.
  for (const { id } of overdue) {
    await db
      .update(appointments)
      .set({ status: closedStatus })
      .where(and(eq(appointments.id, id), isOverdue));
  }
}
