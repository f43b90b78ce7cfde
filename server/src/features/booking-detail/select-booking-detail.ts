import { sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectOne } from '../../db/json';
import { bookingFields } from '../bookings/select-bookings';
import { bookings } from '../bookings/tables';
import { dealers } from '../catalogue/tables';
import { bookingDocumentFields } from '../documents/select-fields';

export function selectBookingDetail(userId: SQLWrapper) {
  return selectOne(
    buildJsonObject({ ...bookingFields, ...bookingDocumentFields }),
    sql`
      FROM ${bookings}
      JOIN ${dealers} ON ${dealers.id} = ${bookings.dealerId}
      WHERE ${bookings.id} = ${sql.placeholder('id')} AND ${bookings.userId} = ${userId}`,
  );
}
