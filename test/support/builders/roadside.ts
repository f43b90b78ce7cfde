export const NEAR_LONAVALA = { lat: 18.76, lng: 73.43 };

export function buildRoadsideBody(vehicle, fields = {}) {
  return { vehicleId: vehicle.id, issue: 'FLAT_TYRE', ...NEAR_LONAVALA, ...fields };
}

export async function createRoadsideRequest(customer, vehicle, fields = {}) {
  return (await customer.post('/roadside-requests', buildRoadsideBody(vehicle, fields))).body;
}

export function updateRoadsideRequest(backend, request, columns) {
  const assignments = Object.keys(columns).map((column, index) => `${column} = $${index + 2}`);
  return backend.staff.query(`UPDATE roadside_requests SET ${assignments.join()} WHERE id = $1`, [
    request.id,
    ...Object.values(columns),
  ]);
}

export async function listRoadsideRows(backend, vehicle) {
  const { rows } = await backend.staff.query(
    'SELECT * FROM roadside_requests WHERE vehicle_id = $1 ORDER BY created_at',
    [vehicle.id],
  );
  return rows;
}
