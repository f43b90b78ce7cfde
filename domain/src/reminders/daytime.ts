import { toIndiaTime, type Instant } from '../values/india-time';

const START_HOUR = 9;
const END_HOUR = 19;

/** Reminders are sent from 09:00 until just before 19:00 in Asia/Kolkata. */
export function isDaytime(now: Instant): boolean {
  const hour = toIndiaTime(now).getHours();
  return hour >= START_HOUR && hour < END_HOUR;
}
