import type { Feature } from '../../feature';

export const catalogueFeature: Feature = {
  staffGrants: {
    models: [
      'SELECT',
      'INSERT',
      'UPDATE (body_style, standard_warranty_years, standard_warranty_km, service_interval_months, service_interval_km)',
    ],
    dealers: [
      'SELECT',
      'INSERT (code, name, city, phone, lat, lng)',
      'UPDATE (name, city, phone, lat, lng)',
    ],
  },
};
