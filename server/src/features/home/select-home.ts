import { not, sql, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, limitRows, selectMany } from '../../db/json';
import {
  bookingSummaryFields,
  buildOwnBookingClauses,
  isBookingFinal,
} from '../bookings/select-bookings';
import { bookingDocumentFields } from '../documents/select-fields';
import { selectHomeNotificationFields } from '../notifications/select-fields';
import { selectHomeRoadsideFields } from '../roadside/select-fields';
import { selectHomeServiceFields, homeVehicleServiceFields } from '../service/select-fields';
import { buildOwnVehicleClauses, vehicleFields } from '../vehicles/select-vehicles';

export function selectHome(userId: SQLWrapper) {
  return buildJsonObject({
    bookings: selectMany(
      buildJsonObject({ ...bookingSummaryFields, ...bookingDocumentFields }),
      sql`${buildOwnBookingClauses(userId, not(isBookingFinal))} ${limitRows()}`,
    ),
    hasPastBookings: sql<boolean>`EXISTS (SELECT ${buildOwnBookingClauses(userId, isBookingFinal)})`,
    vehicles: selectMany(
      buildJsonObject({ ...vehicleFields, ...homeVehicleServiceFields }),
      sql`${buildOwnVehicleClauses(userId)} ${limitRows()}`,
    ),
    ...selectHomeServiceFields(userId),
    ...selectHomeRoadsideFields(userId),
    ...selectHomeNotificationFields(userId),
  });
}
