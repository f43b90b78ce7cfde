import { maker } from '../maker';
import { HOUR_MS } from '../values/duration';
import type { Language } from '../values/language';
import { formatPhone } from '../values/phone';
import { SERVICE_TYPE_NAMES } from './appointment';
import { formatCentreAddress } from './centre-address';
import type { Appointment } from './schemas';

const EVENT_DURATION_MS = HOUR_MS;

export interface CalendarEvent {
  title: string;
  start: Date;
  end: Date;
  location: string;
  description: string;
}

/** The event that both the phone's calendar and the e-mail's calendar file get. */
export function buildCalendarEvent(
  { serviceType, slotStart, centre }: Appointment,
  language: Language,
): CalendarEvent {
  const start = new Date(slotStart);
  return {
    title: `${maker.name[language]}: ${SERVICE_TYPE_NAMES[language][serviceType]}`,
    start,
    end: new Date(start.getTime() + EVENT_DURATION_MS),
    location: [centre.name, formatCentreAddress(centre)].filter(Boolean).join(', '),
    description: `${centre.name}: ${formatPhone(centre.phone)}`,
  };
}
