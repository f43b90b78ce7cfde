import type { DemoStep } from './demo-step';

export const addDemoWarranty: DemoStep = async (client) => {
  await client.query(`
    INSERT INTO warranty_plans (model, years, km_limit, price, max_vehicle_age_days, max_odometer_km)
    VALUES ('Lehar', 1, 120000, 749900, 1095, 100000),
           ('Lehar', 2, 140000, 1299900, 1095, 80000),
           ('Sarit', 1, 120000, 1049900, 1095, 100000),
           ('Sarit', 2, 140000, 1849900, 1095, 80000),
           ('Shikhar', 1, 150000, 1399900, 1095, 100000),
           ('Shikhar', 2, 175000, 2449900, 1095, 80000),
           ('Shikhar', 3, 200000, 3399900, 730, 50000)`);

  await client.query(`
    UPDATE warranty_plans
    SET covered_parts = enum_range(NULL::covered_part)
    WHERE years > 1`);
};
