import { DAY_MS } from '../values/duration';

const IDLE_LIFETIME_MS = 90 * DAY_MS;
const ABSOLUTE_LIFETIME_MS = 365 * DAY_MS;

export function getSessionExpiry(createdAt: Date, lastUsedAt: Date): Date {
  return new Date(
    Math.min(lastUsedAt.getTime() + IDLE_LIFETIME_MS, createdAt.getTime() + ABSOLUTE_LIFETIME_MS),
  );
}
