import { FINAL_STAGES } from '@vos/domain/bookings/stages';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  buildJsonObject,
  limitRows,
  selectMany,
  selectOne,
  selectPage,
  toIsoTimestamp,
} from '../../db/json';
import { dealerJson } from '../catalogue/dealer-json';
import { selectBodyStyle } from '../catalogue/select-body-style';
import { vehicles } from '../vehicles/tables';
import { bookings, deliveryUpdates } from './tables';

export const isBookingFinal = inArray(bookings.stage, FINAL_STAGES).inlineParams();

export const bookingSummaryFields = {
  id: bookings.id,
  bookingNo: bookings.bookingNo,
  model: bookings.model,
  variant: bookings.variant,
  colour: bookings.colour,
  bodyStyle: selectBodyStyle(bookings.model),
  stage: bookings.stage,
  etaDate: bookings.etaDate,
};

const deliveryUpdateJson = buildJsonObject({
  id: deliveryUpdates.id,
  leg: deliveryUpdates.leg,
  lat: deliveryUpdates.lat,
  lng: deliveryUpdates.lng,
  note: deliveryUpdates.note,
  at: deliveryUpdates.at,
});

const fromUpdatesOfBooking = sql`FROM ${deliveryUpdates} WHERE ${deliveryUpdates.bookingId} = ${bookings.id}`;

/** Needs `bookings` joined with `dealers`. */
export const bookingFields = {
  ...bookingSummaryFields,
  amountPaid: bookings.amountPaid,
  dealerId: bookings.dealerId,
  dealer: dealerJson,
  // Null once the vehicle is resold.
  vehicleId: selectOne(
    sql<string>`${vehicles.id}`,
    sql`FROM ${vehicles} WHERE ${vehicles.id} = ${bookings.vehicleId} AND ${vehicles.userId} = ${bookings.userId}`,
  ),
  stageHistory: bookings.stageHistory,
  etaHistory: bookings.etaHistory,
  deliveryUpdates: selectMany(
    deliveryUpdateJson,
    sql`${fromUpdatesOfBooking} ORDER BY ${deliveryUpdates.at} DESC ${limitRows()}`,
  ),
  deliveryLegs: selectMany(
    buildJsonObject({
      leg: deliveryUpdates.leg,
      at: toIsoTimestamp(sql`min(${deliveryUpdates.at})`),
    }),
    sql`${fromUpdatesOfBooking} GROUP BY ${deliveryUpdates.leg}`,
  ),
  lastPosition: selectOne(
    deliveryUpdateJson,
    sql`${fromUpdatesOfBooking} AND ${deliveryUpdates.lat} IS NOT NULL ORDER BY ${deliveryUpdates.at} DESC LIMIT 1`,
  ),
};

export function buildOwnBookingClauses(userId: SQLWrapper, condition: SQL = sql`true`) {
  return sql`
    FROM ${bookings}
    WHERE ${bookings.userId} = ${userId} AND ${condition}
    ORDER BY ${bookings.createdAt} DESC, ${bookings.id}`;
}

export function selectBookingPage(userId: SQLWrapper) {
  return selectPage(buildJsonObject(bookingSummaryFields), buildOwnBookingClauses(userId));
}
