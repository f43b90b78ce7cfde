import { sql } from 'drizzle-orm';
import { buildJsonObject, selectMany } from '../../db/json';
import { bookings } from '../bookings/tables';
import { documentRequirements } from './tables';

const { bookingId, type, status, rejectReason } = documentRequirements;

/** Needs `bookings` in the enclosing query. */
export const bookingDocumentFields = {
  documents: selectMany(
    buildJsonObject({ type, status, rejectReason }),
    sql`FROM ${documentRequirements} WHERE ${bookingId} = ${bookings.id} ORDER BY ${type}`,
  ),
};
