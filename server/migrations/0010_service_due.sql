-- A vehicle that predates its record is assumed to have been serviced on schedule until then.
-- For a new one, this gives the day of delivery and 0 km.
CREATE FUNCTION assume_last_service() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  vehicle_age interval := age(greatest(NEW.odometer_read_on, NEW.delivered_on)::timestamp, NEW.delivered_on::timestamp);
  age_months integer := 12 * date_part('year', vehicle_age) + date_part('month', vehicle_age);
BEGIN
  SELECT NEW.delivered_on + make_interval(months => age_months - age_months % service_interval_months),
         NEW.odometer_km - NEW.odometer_km % service_interval_km
  INTO NEW.last_service_on, NEW.last_service_km
  FROM models
  WHERE name = NEW.model;
  RETURN NEW;
END $$;

CREATE TRIGGER assume_last_service BEFORE INSERT ON vehicles
FOR EACH ROW EXECUTE FUNCTION assume_last_service();

-- The first service follows a corrected delivery date.
CREATE TRIGGER reassume_last_service BEFORE UPDATE OF delivered_on ON vehicles
FOR EACH ROW WHEN (NEW.delivered_on <> OLD.delivered_on AND OLD.last_service_on = OLD.delivered_on)
EXECUTE FUNCTION assume_last_service();

CREATE FUNCTION record_last_service() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE vehicles
  SET last_service_on = to_india_date(least(NEW.slot_start, now())), last_service_km = NEW.final_odometer_km
  WHERE id = NEW.vehicle_id
    AND NOT EXISTS (
      SELECT
      FROM appointments
      WHERE vehicle_id = NEW.vehicle_id AND status = 'COMPLETED' AND service_type = 'PERIODIC'
        AND slot_start > NEW.slot_start
    );
  RETURN NEW;
END $$;

-- BEFORE for the same lock order as copy_final_odometer.
CREATE TRIGGER record_last_service BEFORE INSERT OR UPDATE OF final_odometer_km, service_type ON appointments
FOR EACH ROW WHEN (NEW.final_odometer_km IS NOT NULL AND NEW.service_type = 'PERIODIC')
EXECUTE FUNCTION record_last_service();

-- The next periodic service: by months, or by km at the vehicle's daily average if that is sooner.
-- The average uses the reading typed for the owner's latest appointment, until staff record a newer
-- one. A reading from the first 30 days gives no average. PostgreSQL inlines this into the caller's plan.
CREATE FUNCTION forecast_service(vehicle vehicles) RETURNS TABLE (due_on date, due_km integer, is_estimate boolean)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT least(due_by_months, due_by_km), due_km, coalesce(due_by_km < due_by_months, false)
  FROM models
    LEFT JOIN (
      SELECT status, odometer_km, to_india_date(created_at) AS read_on
      FROM appointments
      WHERE user_id = vehicle.user_id AND vehicle_id = vehicle.id
      ORDER BY created_at DESC
      LIMIT 1
    ) AS typed
      ON typed.status <> 'COMPLETED' AND typed.odometer_km > vehicle.odometer_km AND typed.read_on >= vehicle.odometer_read_on,
    LATERAL (
      SELECT coalesce(typed.odometer_km, vehicle.odometer_km) AS km,
             coalesce(typed.read_on, vehicle.odometer_read_on) AS read_on
    ) AS reading,
    LATERAL (
      SELECT (vehicle.last_service_on + make_interval(months => service_interval_months))::date AS due_by_months,
             vehicle.last_service_km + service_interval_km AS due_km,
             reading.read_on - vehicle.delivered_on AS driven_days
    ) AS schedule,
    LATERAL (
      SELECT CASE WHEN driven_days >= 30 AND reading.km >= 100 THEN
        reading.read_on + floor((due_km - reading.km)::float8 * driven_days / reading.km)::integer
      END AS due_by_km
    ) AS estimate
  WHERE models.name = vehicle.model
$$;
