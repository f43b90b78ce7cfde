import { DUE_SOON_DAYS } from '@vos/domain/service/due-status';
import { addDaysToDate, type IsoDate } from '@vos/domain/values/india-time';
import { sql, type SQL } from 'drizzle-orm';
import { isAppointmentLive } from '../service/select-appointments';

const WARRANTY_NOTICE_DAYS = 30;

/** Both ends are inclusive. */
export interface VehicleIdRange {
  firstId: string;
  lastId: string;
}

function selectDueServices({ firstId, lastId }: VehicleIdRange, today: IsoDate): SQL {
  return sql`
    SELECT user_id, id, 'SERVICE_DUE', last_service_on::text,
           jsonb_build_object('model', model, 'dueOn', due_on, 'dueKm', due_km)
    FROM vehicles
    CROSS JOIN forecast_service(vehicles)
    WHERE id BETWEEN ${firstId} AND ${lastId}
      AND due_on <= ${addDaysToDate(today, DUE_SOON_DAYS)}
      AND NOT EXISTS (
        SELECT FROM appointments WHERE vehicle_id = vehicles.id AND service_type = 'PERIODIC' AND ${isAppointmentLive}
      )`;
}

function selectNextDayAppointments({ firstId, lastId }: VehicleIdRange, today: IsoDate): SQL {
  return sql`
    SELECT user_id, appointments.id, 'APPOINTMENT_TOMORROW', to_india_date(slot_start)::text,
           jsonb_build_object('slotStart', slot_start, 'centreName', centre.name)
    FROM appointments
    JOIN service_centres AS centre ON centre.id = centre_id
    WHERE vehicle_id BETWEEN ${firstId} AND ${lastId}
      AND ${isAppointmentLive}
      AND to_india_date(slot_start) = ${addDaysToDate(today, 1)}`;
}

// The last day on which any plan can be bought, for a vehicle that has bought none.
function selectEndingWarrantyOffers({ firstId, lastId }: VehicleIdRange, today: IsoDate): SQL {
  const lastDay = sql`delivered_on + max(plan.max_vehicle_age_days)`;
  return sql`
    SELECT user_id, vehicles.id, 'WARRANTY_OFFER_ENDING', (${lastDay})::text,
           jsonb_build_object('model', vehicles.model, 'lastDayToBuy', ${lastDay})
    FROM vehicles
    JOIN warranty_plans AS plan ON plan.model = vehicles.model
    WHERE vehicles.id BETWEEN ${firstId} AND ${lastId}
      AND odometer_km <= plan.max_odometer_km
      AND NOT plan.is_withdrawn
    GROUP BY vehicles.id
    HAVING ${lastDay} BETWEEN ${today} AND ${addDaysToDate(today, WARRANTY_NOTICE_DAYS)}
      AND NOT EXISTS (
        SELECT FROM warranty_purchases WHERE vehicle_id = vehicles.id AND status IN ('PENDING', 'ACTIVE')
      )`;
}

/** Selects the reminders that are due `today` and not yet sent. */
export function selectDueReminders(range: VehicleIdRange, today: IsoDate): SQL {
  return sql`
    SELECT *
    FROM (
      ${selectDueServices(range, today)}
      UNION ALL ${selectNextDayAppointments(range, today)}
      UNION ALL ${selectEndingWarrantyOffers(range, today)}
    ) AS reminder (user_id, target_id, kind, occasion, params)
    WHERE user_id IS NOT NULL
      AND NOT EXISTS (
        SELECT
        FROM sent_reminders AS sent
        WHERE (sent.user_id, sent.target_id, sent.kind, sent.occasion)
            = (reminder.user_id, reminder.target_id, reminder.kind, reminder.occasion)
      )`;
}
