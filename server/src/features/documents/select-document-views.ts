import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne, selectPage } from '../../db/json';
import { bookings } from '../bookings/tables';
import { documentViews } from './tables';

export function selectDocumentViews(userId: SQLWrapper) {
  const { id, type, staffName, viewedAt } = documentViews;
  const page = selectPage(
    buildJsonObject({ id, type, staffName, viewedAt }),
    sql`
      FROM ${documentViews}
      WHERE ${documentViews.userId} = ${userId} AND ${documentViews.bookingId} = ${bookings.id}
      ORDER BY ${viewedAt} DESC, ${id}`,
  );
  return selectOne(
    page,
    sql`FROM ${bookings} WHERE ${bookings.id} = ${sql.placeholder('id')} AND ${bookings.userId} = ${userId}`,
  );
}
