ALTER TABLE vehicles
  ADD odometer_read_on date NOT NULL DEFAULT to_india_date(now()),
  ADD last_service_on date NOT NULL DEFAULT to_india_date(now()),
  ADD last_service_km integer NOT NULL DEFAULT 0;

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

CREATE FUNCTION record_odometer_date() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.odometer_read_on := to_india_date(now());
  RETURN NEW;
END $$;

CREATE TRIGGER record_odometer_date BEFORE UPDATE OF odometer_km ON vehicles
FOR EACH ROW WHEN (NEW.odometer_km <> OLD.odometer_km) EXECUTE FUNCTION record_odometer_date();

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
-- A reading from the first 30 days gives no average. PostgreSQL inlines this into the caller's plan.
CREATE FUNCTION forecast_service(vehicle vehicles) RETURNS TABLE (due_on date, due_km integer, is_estimate boolean)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT least(due_by_months, due_by_km), due_km, coalesce(due_by_km < due_by_months, false)
  FROM models,
    LATERAL (
      SELECT (vehicle.last_service_on + make_interval(months => service_interval_months))::date AS due_by_months,
             vehicle.last_service_km + service_interval_km AS due_km,
             vehicle.odometer_read_on - vehicle.delivered_on AS driven_days
    ) AS schedule,
    LATERAL (
      SELECT CASE WHEN driven_days >= 30 AND vehicle.odometer_km >= 100 THEN
        vehicle.odometer_read_on + floor((due_km - vehicle.odometer_km)::float8 * driven_days / vehicle.odometer_km)::integer
      END AS due_by_km
    ) AS estimate
  WHERE models.name = vehicle.model
$$;

-- `occasion` tells a target's reminders apart: the day of the last service, of the slot, or the last day to buy.
CREATE TABLE sent_reminders (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL,
  kind text COLLATE "C" NOT NULL,
  occasion text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, target_id, kind, occasion)
);

CREATE TABLE waiting_list_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  centre_id uuid NOT NULL REFERENCES service_centres,
  day date NOT NULL,
  -- A finished entry is kept, because its notification opens it.
  is_waiting boolean NOT NULL DEFAULT true,
  idempotency_key text COLLATE "C",
  UNIQUE (user_id, idempotency_key)
);
CREATE UNIQUE INDEX ON waiting_list_entries (centre_id, day, vehicle_id) WHERE is_waiting;

CREATE FUNCTION notify_waiting_list() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  entry waiting_list_entries;
BEGIN
  FOR entry IN
    UPDATE waiting_list_entries
    SET is_waiting = false
    WHERE centre_id = NEW.centre_id AND day = to_india_date(NEW.start) AND day > to_india_date(now()) AND is_waiting
    RETURNING *
  LOOP
    PERFORM notify_customer(entry.user_id, 'SLOT_OPENED', entry.id,
      jsonb_build_object('day', entry.day, 'centreName', name))
    FROM service_centres
    WHERE id = entry.centre_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_waiting_list_on_insert AFTER INSERT ON service_slots
FOR EACH ROW WHEN (NEW.booked < NEW.capacity) EXECUTE FUNCTION notify_waiting_list();

CREATE TRIGGER notify_waiting_list_on_update AFTER UPDATE ON service_slots
FOR EACH ROW WHEN (NEW.is_offered AND NEW.booked < NEW.capacity AND NOT (OLD.is_offered AND OLD.booked < OLD.capacity))
EXECUTE FUNCTION notify_waiting_list();

CREATE FUNCTION delete_waiting_list_entries() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM waiting_list_entries WHERE user_id = OLD.user_id AND vehicle_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_waiting_list_entries AFTER UPDATE ON vehicles
FOR EACH ROW WHEN (OLD.user_id IS NOT NULL AND NEW.user_id IS DISTINCT FROM OLD.user_id)
EXECUTE FUNCTION delete_waiting_list_entries();
