import type { RoadsideStatus } from '@vos/domain/roadside/requests';
import type { StaffAction, StaffPanel } from '../staff-panel';

function buildStatusAction(label: string, status: RoadsideStatus): StaffAction {
  return { label, sql: `UPDATE roadside_requests SET status = '${status}' WHERE id = $1` };
}

export const roadsidePanels: StaffPanel[] = [
  {
    title: 'Roadside',
    listSql: `
      SELECT request.id, concat_ws(' · ', coalesce(reg_no, vin), issue) AS title, status,
             concat_ws(' · ', users.phone, lat || ', ' || lng, CASE WHEN is_approximate THEN 'approximate' END,
                       landmark, responder_name, 'ETA ' || eta_min || ' min') AS detail
      FROM roadside_requests request
      JOIN vehicles ON vehicles.id = request.vehicle_id
      LEFT JOIN users ON users.id = request.user_id
      ORDER BY request.closed_at DESC NULLS FIRST, request.created_at`,
    actions: [
      {
        label: 'Assign',
        sql: `
          UPDATE roadside_requests
          SET status = 'ASSIGNED', responder_name = $2, responder_phone = $3
          WHERE id = $1`,
        fields: [
          { label: 'Responder', defaultValue: 'Sunil Pawar' },
          { label: "Responder's phone", defaultValue: '+919800000090' },
        ],
      },
      {
        label: 'Set ETA',
        sql: 'UPDATE roadside_requests SET eta_min = $2 WHERE id = $1',
        fields: [{ label: 'Minutes', type: 'number', defaultValue: '20' }],
      },
      buildStatusAction('En route', 'EN_ROUTE'),
      buildStatusAction('Resolve', 'RESOLVED'),
      buildStatusAction('Unassign', 'OPEN'),
      buildStatusAction('Cancel request', 'CANCELLED'),
    ],
  },
];
