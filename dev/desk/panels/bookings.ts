import { DELIVERY_LEGS } from '@vos/domain/bookings/delivery';
import type { StaffPanel } from '../staff-panel';

export const bookingPanels: StaffPanel[] = [
  {
    title: 'Bookings',
    listSql: `
      SELECT id, booking_no AS title, stage AS status,
             concat_ws(' · ', customer_name, registered_phone, model, 'ETA ' || eta_date) AS detail
      FROM bookings
      ORDER BY booking_no DESC`,
    actions: [
      {
        label: 'Next stage',
        sql: `
          UPDATE bookings
          SET stage = coalesce((enum_range(stage, NULL))[2], 'BOOKED'),
              vin = coalesce(vin, 'MAT7RG' || upper(left(md5(id::text), 11)))
          WHERE id = $1`,
      },
      { label: 'Cancel booking', sql: `UPDATE bookings SET stage = 'CANCELLED' WHERE id = $1` },
      {
        label: 'Set estimate',
        sql: 'UPDATE bookings SET eta_date = $2, eta_reason = $3 WHERE id = $1',
        fields: [{ label: 'Estimated date', type: 'date' }, { label: 'Reason' }],
      },
      {
        label: 'Add delivery update',
        sql: `
          INSERT INTO delivery_updates (booking_id, leg, lat, lng, note)
          VALUES ($1, $2, $3, $4, coalesce($5, ''))`,
        fields: [
          { label: 'Leg', options: DELIVERY_LEGS },
          { label: 'Latitude', type: 'number', defaultValue: '18.7603' },
          { label: 'Longitude', type: 'number', defaultValue: '73.8635' },
          { label: 'Note', defaultValue: 'Loaded at the Chakan plant' },
        ],
      },
    ],
  },
];
