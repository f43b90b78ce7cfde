import { maker } from '@vos/domain/maker';
import { getChangeDeadline, SERVICE_TYPE_NAMES } from '@vos/domain/service/appointment';
import { buildCalendarEvent } from '@vos/domain/service/calendar-event';
import type { Appointment } from '@vos/domain/service/schemas';
import { formatInstant } from '@vos/domain/values/date-format';
import type { Language } from '@vos/domain/values/language';
import { formatPhone } from '@vos/domain/values/phone';
import { and, eq } from 'drizzle-orm';
import { ICalCalendar, ICalCalendarMethod } from 'ical-generator';
import type { Context } from '../../context';
import { users } from '../auth/tables';
import { appointmentJson } from './select-appointments';
import { appointments } from './tables';

export interface ConfirmationJob {
  appointmentId: string;
  rescheduleCount: number;
}

function buildMessage(appointment: Appointment, language: Language) {
  const { vehicle, centre, serviceType, slotStart } = appointment;
  const time = formatInstant(slotStart, language, 'weekdayDateTime');
  const deadline = formatInstant(getChangeDeadline(slotStart), language, 'weekdayDateTime');
  const details = [
    SERVICE_TYPE_NAMES[language][serviceType],
    [vehicle.model, vehicle.regNo].filter(Boolean).join(', '),
    time,
    buildCalendarEvent(appointment, language).location,
    formatPhone(centre.phone),
  ].join('\n');

  const { subject, opening, closing } = {
    en: {
      subject: `Service confirmed: ${time}`,
      opening: 'Your service appointment is confirmed.',
      closing: `You can reschedule or cancel in the app until ${deadline}. Open the attached file to add the visit to your calendar.`,
    },
    hi: {
      subject: `सर्विस पक्की हुई: ${time}`,
      opening: 'आपका सर्विस अपॉइंटमेंट पक्का हो गया है।',
      closing: `आप ${deadline} तक ऐप में समय बदल सकते हैं या रद्द कर सकते हैं। कैलेंडर में जोड़ने के लिए साथ भेजी गई फ़ाइल खोलें।`,
    },
  }[language];
  return { subject, text: [opening, details, closing, maker.name[language]].join('\n\n') };
}

/** The same UID with a higher `sequence` makes a calendar move the event instead of adding one. */
function buildCalendarFile(appointment: Appointment, language: Language, sequence: number) {
  const { title, ...event } = buildCalendarEvent(appointment, language);
  const calendar = new ICalCalendar({
    method: ICalCalendarMethod.PUBLISH,
    prodId: { company: maker.name.en, product: 'Service' },
    events: [{ ...event, id: appointment.id, summary: title, sequence }],
  });
  return {
    filename: 'appointment.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}

/** Sends nothing if the appointment has been moved or closed since the job was queued. */
export async function sendAppointmentConfirmation(
  { db, mailer }: Context,
  { appointmentId, rescheduleCount }: ConfirmationJob,
): Promise<void> {
  if (!mailer) return;
  const [row] = await db
    .select({ appointment: appointmentJson, email: users.email, language: users.language })
    .from(appointments)
    .innerJoin(users, eq(users.id, appointments.userId))
    .where(
      and(
        eq(appointments.id, appointmentId),
        eq(appointments.status, 'CONFIRMED'),
        eq(appointments.rescheduleCount, rescheduleCount),
      ),
    );
  if (!row?.email) return;

  await mailer.sendMail({
    to: row.email,
    ...buildMessage(row.appointment, row.language),
    attachments: [buildCalendarFile(row.appointment, row.language, rescheduleCount)],
  });
}
