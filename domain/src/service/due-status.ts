import { countDaysBetween, toIndiaDate, type Instant, type IsoDate } from '../values/india-time';

/** From this many days before the due date, the app highlights the service and a reminder is sent. */
export const DUE_SOON_DAYS = 14;

export function getDueStatus(dueOn: IsoDate, now: Instant): 'LATER' | 'SOON' | 'OVERDUE' {
  const dayCount = countDaysBetween(toIndiaDate(now), dueOn);
  if (dayCount < 0) return 'OVERDUE';
  return dayCount <= DUE_SOON_DAYS ? 'SOON' : 'LATER';
}
