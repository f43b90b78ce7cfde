import type { StaffAction, StaffPanel } from '../staff-panel';

function buildStatusAction(label: string, status: string): StaffAction {
  return { label, sql: `UPDATE appointments SET status = '${status}' WHERE id = $1` };
}

export const servicePanels: StaffPanel[] = [
  {
    title: 'Appointments',
    listSql: `
      SELECT appointments.id, coalesce(reg_no, vin) AS title, status,
             concat_ws(' · ', to_char(slot_start AT TIME ZONE 'Asia/Kolkata', 'Dy DD Mon YYYY HH24:MI'), centre.name,
                       service_type, appointments.odometer_km || ' km', notes) AS detail
      FROM appointments
      JOIN vehicles ON vehicles.id = vehicle_id
      JOIN service_centres AS centre ON centre.id = centre_id
      ORDER BY created_at DESC, slot_start DESC`,
    actions: [
      buildStatusAction('Confirm', 'CONFIRMED'),
      buildStatusAction('Cancel appointment', 'CANCELLED'),
      buildStatusAction('No-show', 'NO_SHOW'),
      {
        label: 'Complete',
        sql: `
          UPDATE appointments
          SET status = 'COMPLETED', final_odometer_km = coalesce($2::integer, odometer_km), work_done = $3
          WHERE id = $1`,
        fields: [
          { label: 'Final odometer', type: 'number' },
          { label: 'Work done', defaultValue: 'Engine oil and filter changed.' },
        ],
      },
    ],
  },
  {
    title: 'Centres',
    listSql: `
      SELECT id, name AS title, CASE WHEN is_active THEN 'ACTIVE' ELSE 'INACTIVE' END AS status,
             concat_ws(' · ', code, city, slot_capacity || ' cars every ' || slot_minutes || ' min') AS detail
      FROM service_centres
      ORDER BY name`,
    actions: [
      {
        label: 'Set capacity',
        sql: 'UPDATE service_centres SET slot_capacity = $2 WHERE id = $1',
        fields: [{ label: 'Cars per slot', type: 'number', defaultValue: '3' }],
      },
      {
        label: 'Add holiday',
        sql: 'INSERT INTO service_centre_holidays (centre_id, day) VALUES ($1, $2) ON CONFLICT DO NOTHING',
        fields: [{ label: 'Holiday', type: 'date' }],
      },
    ],
  },
];
