import { HOUR_MS } from '../values/duration';
import type { Instant } from '../values/india-time';
import type { Localized } from '../values/language';

export const SERVICE_TYPES = ['PERIODIC', 'REPAIR', 'INSPECTION'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const SERVICE_TYPE_NAMES: Localized<Record<ServiceType, string>> = {
  en: { PERIODIC: 'Periodic service', REPAIR: 'Repair', INSPECTION: 'Inspection' },
  hi: { PERIODIC: 'नियमित सर्विस', REPAIR: 'मरम्मत', INSPECTION: 'जाँच' },
};

export const LIVE_STATUSES = ['REQUESTED', 'CONFIRMED'] as const;
export const APPOINTMENT_STATUSES = [
  ...LIVE_STATUSES,
  'COMPLETED',
  'CANCELLED',
  'NO_SHOW',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

const CHANGE_CUTOFF_MS = 2 * HOUR_MS;

export function isLiveStatus(status: AppointmentStatus): boolean {
  return LIVE_STATUSES.some((liveStatus) => liveStatus === status);
}

/** The last instant, inclusive, at which the customer may reschedule or cancel. */
export function getChangeDeadline(slotStart: Instant): Date {
  return new Date(new Date(slotStart).getTime() - CHANGE_CUTOFF_MS);
}

/** Why the customer may not reschedule or cancel at `now`, or undefined if they may. */
export function findChangeRefusal(
  { status, slotStart }: { status: AppointmentStatus; slotStart: Instant },
  now: Instant,
): 'APPOINTMENT_CLOSED' | 'CHANGE_DEADLINE_PASSED' | undefined {
  if (!isLiveStatus(status)) return 'APPOINTMENT_CLOSED';
  return new Date(now) > getChangeDeadline(slotStart) ? 'CHANGE_DEADLINE_PASSED' : undefined;
}
