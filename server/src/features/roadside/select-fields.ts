import type { SQLWrapper } from 'drizzle-orm';

export function selectHomeRoadsideFields(_userId: SQLWrapper) {
  return {};
}
