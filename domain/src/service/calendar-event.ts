import { maker } from '../maker';
import { HOUR_MS } from '../values/duration';
import type { Language } from '../values/language';
import { formatPhone } from '../values/phone';
import { SERVICE_TYPE_NAMES } from './appointment';
import type { Appointment, ServiceCentre } from './schemas';

const EVENT_DURATION_MS = HOUR_MS;

export function formatCentreAddress({ address, city }: ServiceCentre): string {
  return [address, city].filter(Boolean).join(', ');
}

/** The event that both the phone's calendar and the e-mail's calendar file get. */
export function buildCalendarEvent(
  { serviceType, slotStart, centre }: Appointment,
  language: Language,
) {
  const start = new Date(slotStart);
  return {
    title: `${maker.name[language]}: ${SERVICE_TYPE_NAMES[language][serviceType]}`,
    start,
    end: new Date(start.getTime() + EVENT_DURATION_MS),
    location: [centre.name, formatCentreAddress(centre)].filter(Boolean).join(', '),
    description: `${centre.name}: ${formatPhone(centre.phone)}`,
  };
}
