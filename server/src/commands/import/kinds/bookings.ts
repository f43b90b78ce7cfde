import { BOOKING_STAGES } from '@vos/domain/bookings/stages';
import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import { dateCell } from '../date-cell';
import type { ImportKind } from '../import-kind';
import { rupeesCell } from '../number-cells';
import {
  createEnumCell,
  mobileCell,
  createReferenceCell,
  createTextCell,
  vinCell,
} from '../text-cells';
import { dealerCodeColumn } from './dealers';
import { modelColumn } from './models';

const IS_NEW = `NOT EXISTS (
  SELECT FROM bookings WHERE normalize_reference(booking_no) = normalize_reference(staged.booking_no))`;

/** Never changes a stored booking, which staff may have moved on since the file was made. */
export const bookingImport: ImportKind = {
  columns: [
    { name: 'booking_no', type: createReferenceCell(32) },
    { name: 'phone', type: mobileCell },
    { name: 'customer_name', type: createTextCell(MAX_NAME_LENGTH), isOptional: true },
    modelColumn,
    { name: 'variant', type: createTextCell(MAX_NAME_LENGTH) },
    { name: 'colour', type: createTextCell(MAX_NAME_LENGTH) },
    dealerCodeColumn,
    { name: 'amount_paid', type: rupeesCell },
    { name: 'booked_on', type: dateCell },
    { name: 'stage', type: createEnumCell('booking_stage', BOOKING_STAGES) },
    { name: 'eta_date', type: dateCell, isOptional: true },
    { name: 'vin', type: vinCell, isOptional: true },
  ],
  uniqueKeys: {
    booking_no: 'normalize_reference(booking_no)',
    vin: "CASE WHEN stage <> 'CANCELLED' THEN vin END",
  },
  checks: [
    {
      column: 'booked_on',
      failsWhen: 'booked_on > to_india_date(now())',
      message: 'is in the future',
    },
    {
      // Otherwise a trigger would create the vehicle as delivered today, and misdate its warranty.
      column: 'vin',
      failsWhen: `stage = 'DELIVERED' AND ${IS_NEW} AND NOT EXISTS (
        SELECT FROM vehicles
        WHERE vin = staged.vin AND NOT EXISTS (SELECT FROM bookings WHERE vehicle_id = vehicles.id))`,
      message:
        'a DELIVERED booking needs the VIN of a vehicle that has no other booking: import the owners first',
    },
  ],
  // The history holds only the one date that the file gives.
  upsert: `
    INSERT INTO bookings (booking_no, registered_phone, customer_name, model, variant, colour,
                          dealer_id, amount_paid, stage, eta_date, vin, created_at,
                          stage_history, vehicle_id)
    SELECT booking_no, staged.phone, coalesce(customer_name, ''), model, variant, colour,
           dealers.id, amount_paid, stage, eta_date, vin, booked_at,
           jsonb_build_array(jsonb_build_object(
             'stage', 'BOOKED',
             'at', to_char(booked_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))),
           (SELECT id FROM vehicles WHERE vin = staged.vin AND staged.stage = 'DELIVERED')
    FROM staged
    JOIN dealers ON dealers.code = dealer_code
    CROSS JOIN timezone('Asia/Kolkata', booked_on::timestamp) AS booked_at
    WHERE ${IS_NEW}`,
};
