CREATE TABLE service_centres (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  -- The position as a unit vector, so that sorting by distance needs no trigonometry per row.
  unit_x double precision NOT NULL GENERATED ALWAYS AS (cosd(lat) * cosd(lng)) STORED,
  unit_y double precision NOT NULL GENERATED ALWAYS AS (cosd(lat) * sind(lng)) STORED,
  unit_z double precision NOT NULL GENERATED ALWAYS AS (sind(lat)) STORED,
  is_active boolean NOT NULL DEFAULT true,
  code varchar(32) NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  name varchar(100) NOT NULL,
  address varchar(200) NOT NULL DEFAULT '',
  city varchar(100) NOT NULL DEFAULT '',
  phone phone_number NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (lower(name || ' ' || address || ' ' || city)) STORED,
  slot_minutes integer NOT NULL DEFAULT 60
    CONSTRAINT "slot_minutes is between 15 and 480" CHECK (slot_minutes BETWEEN 15 AND 480),
  slot_capacity integer NOT NULL DEFAULT 2
    CONSTRAINT "slot_capacity is between 1 and 1000" CHECK (slot_capacity BETWEEN 1 AND 1000)
);

CREATE TABLE service_centre_hours (
  centre_id uuid NOT NULL REFERENCES service_centres,
  weekday integer NOT NULL CONSTRAINT "weekday is 1 (Monday) to 7 (Sunday)" CHECK (weekday BETWEEN 1 AND 7),
  opens_at time(0) NOT NULL,
  closes_at time(0) NOT NULL,
  PRIMARY KEY (centre_id, weekday, opens_at),
  CONSTRAINT "opens_at is before closes_at" CHECK (opens_at < closes_at)
);

CREATE TABLE service_centre_holidays (
  centre_id uuid NOT NULL REFERENCES service_centres,
  day calendar_date NOT NULL,
  PRIMARY KEY (centre_id, day)
);

CREATE TABLE service_slots (
  centre_id uuid NOT NULL REFERENCES service_centres,
  -- Milliseconds, so that a start read from JSON identifies its slot.
  start timestamptz(3) NOT NULL,
  capacity integer NOT NULL,
  booked integer NOT NULL DEFAULT 0,
  -- The capacity that the weekly hours gave. NULL for a slot that staff inserted.
  scheduled_capacity integer,
  -- False for a booked slot that the weekly hours no longer contain.
  is_offered boolean NOT NULL DEFAULT true,
  PRIMARY KEY (centre_id, start),
  CONSTRAINT "booked is between 0 and capacity" CHECK (booked BETWEEN 0 AND capacity)
) WITH (fillfactor = 85);

CREATE FUNCTION queue_slot_fill() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job('fill_service_slots', job_key => 'fill_service_slots');
  RETURN NULL;
END $$;

CREATE TRIGGER queue_slot_fill AFTER UPDATE OF is_active, slot_minutes, slot_capacity ON service_centres
FOR EACH STATEMENT EXECUTE FUNCTION queue_slot_fill();

CREATE TRIGGER queue_slot_fill AFTER INSERT OR UPDATE OR DELETE ON service_centre_hours
FOR EACH STATEMENT EXECUTE FUNCTION queue_slot_fill();

CREATE TRIGGER queue_slot_fill AFTER INSERT OR UPDATE OR DELETE ON service_centre_holidays
FOR EACH STATEMENT EXECUTE FUNCTION queue_slot_fill();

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
