import type { DemoStep } from './demo-step';

export const addDemoCatalogue: DemoStep = async (client) => {
  await client.query(`
    INSERT INTO models (name, body_style, standard_warranty_years, standard_warranty_km)
    VALUES ('Lehar', 'HATCHBACK', 3, 100000),
           ('Sarit', 'SEDAN', 3, 100000),
           ('Shikhar', 'SUV', 3, 125000)`);

  // Subscriber numbers never start with 0, so none of these rings anywhere.
  await client.query(`
    INSERT INTO dealers (code, name, city, phone, lat, lng)
    VALUES ('PNQ-01', 'Tarang Baner', 'Pune', '+912000000101', 18.559, 73.7868),
           ('LKO-01', 'Tarang Gomti Nagar', 'Lucknow', '+915220000102', 26.8537, 81.0001),
           ('BLR-01', 'Tarang Indiranagar', 'Bengaluru', '+918000000103', 12.9719, 77.6412)`);
};
