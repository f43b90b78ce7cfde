import type { StaffPanel } from '../staff-panel';

export const vehiclePanels: StaffPanel[] = [
  {
    title: 'Vehicles',
    listSql: `
      SELECT id, coalesce(reg_no, vin) AS title,
             CASE WHEN user_id IS NULL THEN 'UNLINKED' ELSE 'LINKED' END AS status,
             concat_ws(' · ', registered_phone, model, odometer_km || ' km') AS detail
      FROM vehicles
      ORDER BY delivered_on DESC, vin`,
    actions: [
      {
        label: 'Set registration',
        sql: 'UPDATE vehicles SET reg_no = $2 WHERE id = $1',
        fields: [{ label: 'Registration number' }],
      },
      {
        label: 'Record resale',
        sql: 'UPDATE vehicles SET registered_phone = $2 WHERE id = $1',
        fields: [{ label: "Buyer's phone", defaultValue: '+919800000004' }],
      },
    ],
  },
];
