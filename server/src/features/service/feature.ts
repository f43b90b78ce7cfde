import { toPage } from '../../db/json';
import type { Feature } from '../../feature';
import { requireFound } from '../../http/api-error';
import { prepareBookAppointment } from './book-appointment';
import { cancelAppointment } from './cancel-appointment';
import { closeOverdueAppointments } from './close-overdue-appointments';
import { deletePastSlots } from './delete-past-slots';
import { fillServiceSlots } from './fill-service-slots';
import { joinWaitingList } from './join-waiting-list';
import { leaveWaitingList } from './leave-waiting-list';
import { rescheduleAppointment } from './reschedule-appointment';
import { selectAppointment, selectAppointmentPage } from './select-appointments';
import { selectCentrePage } from './select-centres';
import { selectServiceHistoryPage } from './select-service-history';
import { selectCentreSlots, toCentreSlots } from './select-slots';
import { selectWaitingListEntry } from './select-waiting-list-entry';
import { sendAppointmentConfirmation, type ConfirmationJob } from './send-appointment-confirmation';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_appointment_confirmation: ConfirmationJob;
    }
  }
}

const CENTRE_COLUMNS =
  'name, address, city, lat, lng, phone, is_active, slot_minutes, slot_capacity';
const APPOINTMENT_COLUMNS =
  'centre_id, slot_start, service_type, status, final_odometer_km, work_done';

export const serviceFeature: Feature = {
  registerRoutes(router, context) {
    router.addRead('GET /service-centres', selectCentrePage, ({ rows, lastUsed }, request) => ({
      ...toPage(rows, request),
      lastUsed,
    }));
    router.addRead('GET /service-centres/:id/slots', selectCentreSlots, toCentreSlots);
    router.addRead('GET /vehicles/:id/service-history', selectServiceHistoryPage, (rows, request) =>
      toPage(requireFound(rows), request),
    );

    router.addRead('GET /appointments', selectAppointmentPage, toPage);
    router.addDirectRead('GET /appointments/:id', selectAppointment);
    router.addRoute('POST /appointments', prepareBookAppointment(context));
    router.addRoute('POST /appointments/:id/reschedule', (request) =>
      rescheduleAppointment(context, request),
    );
    router.addRoute('POST /appointments/:id/cancel', (request) =>
      cancelAppointment(context, request),
    );

    router.addRead('GET /waiting-list-entries/:id', selectWaitingListEntry, (row, request) => {
      const entry = requireFound(row);
      return { ...entry, slots: toCentreSlots(entry.slots, request) };
    });
    router.addRoute('POST /waiting-list-entries', (request) => joinWaitingList(context, request));
    router.addRoute('DELETE /waiting-list-entries/:id', (request) =>
      leaveWaitingList(context, request),
    );
  },

  createTasks: (context) => ({
    fill_service_slots: () => fillServiceSlots(context),
    close_overdue_appointments: () => closeOverdueAppointments(context),
    delete_past_slots: () => deletePastSlots(context),
    send_appointment_confirmation: (job) => sendAppointmentConfirmation(context, job),
  }),

  schedules: [
    { task: 'fill_service_slots', match: '10 * * * *' },
    { task: 'close_overdue_appointments', match: '20 * * * *' },
    { task: 'delete_past_slots', match: '40 21 * * *' },
  ],

  staffGrants: {
    service_centres: ['SELECT', `INSERT (code, ${CENTRE_COLUMNS})`, `UPDATE (${CENTRE_COLUMNS})`],
    service_centre_hours: ['SELECT', 'INSERT', 'UPDATE', 'DELETE'],
    service_centre_holidays: ['SELECT', 'INSERT', 'DELETE'],
    service_slots: ['SELECT', 'INSERT (centre_id, start, capacity)', 'UPDATE (capacity)'],
    appointments: [
      'SELECT',
      `INSERT (vehicle_id, odometer_km, notes, ${APPOINTMENT_COLUMNS})`,
      `UPDATE (${APPOINTMENT_COLUMNS})`,
    ],
  },
};
