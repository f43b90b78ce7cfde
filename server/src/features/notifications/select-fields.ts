import type { SQLWrapper } from 'drizzle-orm';

export function selectHomeNotificationFields(_userId: SQLWrapper) {
  return {};
}
