import { randomUUID } from 'node:crypto';
import { insertRow } from '../../../dev/database/insert-row';

/** Adds the model unless it exists, and returns its name. */
export async function ensureModel(backend, name = 'Shikhar', bodyStyle = 'SUV') {
  await backend.staff.query(
    `INSERT INTO models (name, body_style, standard_warranty_years, standard_warranty_km)
     VALUES ($1, $2, 3, 100000)
     ON CONFLICT DO NOTHING`,
    [name, bodyStyle],
  );
  return name;
}

export function createDealer(backend, fields = {}) {
  return insertRow(backend.staff, 'dealers', {
    code: randomUUID().slice(0, 13),
    name: 'Tarang Baner',
    city: 'Pune',
    phone: '+912000000101',
    lat: 18.559,
    lng: 73.7868,
    ...fields,
  });
}
