import { OWNER } from './customers';
import type { DemoStep } from './demo-step';

// Subscriber numbers never start with 0, so none of these rings anywhere.
const INSERT_CENTRES = `
  INSERT INTO service_centres (code, name, address, city, lat, lng, phone)
  VALUES ('PNQ-S1', 'Tarang Service Baner', 'Baner Road', 'Pune', 18.559, 73.7868, '+912000000201'),
         ('PNQ-S2', 'Tarang Service Kharadi', 'Nagar Road', 'Pune', 18.5603, 73.9397, '+912000000202'),
         ('PNQ-S3', 'Tarang Service Katraj', 'Satara Road', 'Pune', 18.4575, 73.8584, '+912000000203'),
         ('BOM-S1', 'Tarang Service Andheri', 'MIDC, Andheri East', 'Mumbai', 19.1197, 72.8697, '+912200000204'),
         ('DEL-S1', 'Tarang Service Okhla', 'Okhla Phase 2', 'New Delhi', 28.5355, 77.2732, '+911100000205'),
         ('GGN-S1', 'Tarang Service Sohna Road', 'Sector 48', 'Gurugram', 28.4177, 77.0388, '+911240000206'),
         ('LKO-S1', 'Tarang Service Gomti Nagar', 'Vibhuti Khand', 'Lucknow', 26.8665, 81.0058, '+915220000207'),
         ('JAI-S1', 'Tarang Service Sitapura', 'Tonk Road', 'Jaipur', 26.7823, 75.8249, '+911410000208'),
         ('BLR-S1', 'Tarang Service Whitefield', 'ITPL Main Road', 'Bengaluru', 12.9866, 77.7322, '+918000000209'),
         ('MAA-S1', 'Tarang Service Guindy', 'Industrial Estate', 'Chennai', 13.0108, 80.2064, '+914400000210'),
         ('HYD-S1', 'Tarang Service Kondapur', 'Botanical Garden Road', 'Hyderabad', 17.4622, 78.3568, '+914000000211'),
         ('CCU-S1', 'Tarang Service Topsia', 'Topsia Road', 'Kolkata', 22.5396, 88.3872, '+913300000212')`;

// Monday to Saturday, with a lunch break. The slot job that this queues creates the slots.
const INSERT_HOURS = `
  INSERT INTO service_centre_hours (centre_id, weekday, opens_at, closes_at)
  SELECT id, weekday, opens_at, closes_at
  FROM service_centres
  CROSS JOIN generate_series(1, 6) AS weekday
  CROSS JOIN (VALUES (time '09:00', time '13:00'), ('14:00', '18:00')) AS shift (opens_at, closes_at)`;

const INSERT_HISTORY = `
  INSERT INTO appointments (vehicle_id, centre_id, service_type, slot_start, odometer_km, status, final_odometer_km, work_done)
  SELECT vehicles.id, centre.id, service_type::service_type,
         (delivered_on + age_days + time '10:00') AT TIME ZONE 'Asia/Kolkata', km, 'COMPLETED', km, work_done
  FROM vehicles
  JOIN service_centres AS centre ON centre.code = 'PNQ-S1'
  CROSS JOIN (
    VALUES ('INSPECTION', 32, 980, 'First check-up. No faults found.'),
           ('PERIODIC', 185, 4650, 'Engine oil and filter changed, wheels aligned.'),
           ('REPAIR', 505, 12000, 'Front brake pads replaced.')
  ) AS visit (service_type, age_days, km, work_done)
  WHERE vin = $1
  ORDER BY age_days`;

// Three days ahead, Baner has one seat and another car holds it: cancel that to try the waiting list.
const INSERT_FULL_DAY = `
  WITH holiday AS (
    INSERT INTO service_centre_holidays (centre_id, day)
    SELECT id, to_india_date(now()) + 3 FROM service_centres WHERE code = 'PNQ-S1'
    RETURNING centre_id, day
  )
  INSERT INTO service_slots (centre_id, start, capacity)
  SELECT centre_id, (day + time '10:00') AT TIME ZONE 'Asia/Kolkata', 1 FROM holiday;

  WITH vehicle AS (
    INSERT INTO vehicles (registered_phone, reg_no, vin, model, colour, delivered_on, odometer_km)
    VALUES ('+919800000005', 'MH 14 KD 2207', 'MAT7RG0000P000305', 'Lehar', 'Kutch White', to_india_date(now()) - 700, 18400)
    RETURNING id
  )
  INSERT INTO appointments (vehicle_id, centre_id, service_type, slot_start, odometer_km)
  SELECT vehicle.id, centre_id, 'PERIODIC', start, 19650 FROM vehicle, service_slots`;

export const addDemoService: DemoStep = async (client) => {
  await client.query(INSERT_CENTRES);
  await client.query(INSERT_HOURS);
  await client.query(INSERT_HISTORY, [OWNER.vin]);
  await client.query(INSERT_FULL_DAY);
};
