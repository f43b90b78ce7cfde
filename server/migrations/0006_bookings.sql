CREATE TYPE booking_stage AS ENUM (
  'BOOKED', 'DOCUMENTS', 'ALLOTTED', 'INVOICED', 'IN_TRANSIT', 'READY', 'DELIVERED', 'CANCELLED'
);
CREATE TYPE delivery_leg AS ENUM ('FACTORY', 'STOCKYARD', 'DEALER', 'CUSTOMER');

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_no varchar(32) NOT NULL
    CONSTRAINT "booking_no has letters or digits" CHECK (normalize_reference(booking_no) <> ''),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  registered_phone mobile_number NOT NULL,
  customer_name varchar(100) NOT NULL DEFAULT '',
  model varchar(100) NOT NULL REFERENCES models,
  variant varchar(100) NOT NULL,
  colour varchar(100) NOT NULL,
  dealer_id uuid NOT NULL REFERENCES dealers,
  amount_paid paise NOT NULL,
  stage booking_stage NOT NULL DEFAULT 'BOOKED',
  stage_history jsonb NOT NULL,
  eta_date calendar_date,
  eta_reason varchar(200),
  eta_history jsonb NOT NULL DEFAULT '[]',
  vin vin,
  vehicle_id uuid UNIQUE REFERENCES vehicles,
  created_at instant NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX bookings_booking_no_key ON bookings (normalize_reference(booking_no));
CREATE INDEX ON bookings (user_id, created_at DESC, id);

CREATE TABLE delivery_updates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  leg delivery_leg NOT NULL,
  lat latitude,
  lng longitude,
  note varchar(500) NOT NULL DEFAULT '',
  at instant NOT NULL DEFAULT clock_timestamp(),
  CONSTRAINT "lat and lng are given together" CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON delivery_updates (booking_id, at DESC);

CREATE TRIGGER copy_customer_phone BEFORE INSERT ON bookings
FOR EACH ROW WHEN (NEW.registered_phone IS NULL) EXECUTE FUNCTION copy_customer_phone();

-- Adds the transaction's time, in UTC whatever the writer's time zone.
CREATE FUNCTION build_history_entry(fields jsonb) RETURNS jsonb
LANGUAGE sql STABLE
RETURN fields || jsonb_build_object('at', to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'));

CREATE FUNCTION start_stage_history() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.stage_history := jsonb_build_array(build_history_entry(jsonb_build_object('stage', NEW.stage)));
  RETURN NEW;
END $$;

CREATE TRIGGER start_stage_history BEFORE INSERT ON bookings
FOR EACH ROW WHEN (NEW.stage_history IS NULL) EXECUTE FUNCTION start_stage_history();

CREATE FUNCTION advance_stage() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.stage IN ('DELIVERED', 'CANCELLED') THEN
    PERFORM refuse_write(format('Booking %s is %s, which is final', OLD.booking_no, OLD.stage));
  ELSIF NEW.stage < OLD.stage THEN
    PERFORM refuse_write(format('Booking %s cannot move back from %s to %s', OLD.booking_no, OLD.stage, NEW.stage));
  END IF;

  NEW.stage_history := OLD.stage_history || build_history_entry(jsonb_build_object('stage', NEW.stage));
  RETURN NEW;
END $$;

CREATE TRIGGER advance_stage BEFORE UPDATE OF stage ON bookings
FOR EACH ROW WHEN (OLD.stage <> NEW.stage) EXECUTE FUNCTION advance_stage();

-- Moves eta_reason into the history, so that a later change cannot inherit it.
CREATE FUNCTION record_eta_change() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.eta_date IS DISTINCT FROM OLD.eta_date THEN
    NEW.eta_history :=
      build_history_entry(jsonb_build_object('etaDate', NEW.eta_date, 'reason', nullif(trim(NEW.eta_reason), '')))
      || NEW.eta_history;
  END IF;
  NEW.eta_reason := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER record_eta_change BEFORE INSERT OR UPDATE OF eta_date, eta_reason ON bookings
FOR EACH ROW EXECUTE FUNCTION record_eta_change();

CREATE FUNCTION create_delivered_vehicle() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.vin IS NULL THEN
    PERFORM refuse_write(format('Booking %s needs a vin to be DELIVERED', NEW.booking_no));
  END IF;

  INSERT INTO vehicles (user_id, registered_phone, vin, model, variant, colour, dealer_id, delivered_on)
  VALUES (NEW.user_id, NEW.registered_phone, NEW.vin, NEW.model, NEW.variant, NEW.colour, NEW.dealer_id,
          to_india_date(now()))
  ON CONFLICT (vin) DO NOTHING
  RETURNING id INTO NEW.vehicle_id;

  IF NOT FOUND THEN
    PERFORM refuse_write(format('VIN %s belongs to a vehicle that is already delivered', NEW.vin));
  END IF;
  RETURN NEW;
END $$;

-- Triggers fire in name order: this one precedes create_delivered_vehicle, which copies user_id.
CREATE TRIGGER check_registered_phone BEFORE UPDATE OF registered_phone ON bookings
FOR EACH ROW WHEN (OLD.registered_phone <> NEW.registered_phone)
EXECUTE FUNCTION unlink_previous_customer();

CREATE TRIGGER create_delivered_vehicle BEFORE INSERT OR UPDATE OF stage ON bookings
FOR EACH ROW WHEN (NEW.stage = 'DELIVERED' AND NEW.vehicle_id IS NULL)
EXECUTE FUNCTION create_delivered_vehicle();

CREATE FUNCTION refuse_vin_change() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM refuse_write(format('Booking %s is DELIVERED, so its vin cannot change', OLD.booking_no));
  RETURN NULL;
END $$;

CREATE TRIGGER refuse_vin_change BEFORE UPDATE OF vin ON bookings
FOR EACH ROW WHEN (OLD.stage = 'DELIVERED' AND OLD.vin IS DISTINCT FROM NEW.vin)
EXECUTE FUNCTION refuse_vin_change();

CREATE FUNCTION notify_booking_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.stage <> OLD.stage THEN
    PERFORM notify_customer(NEW.user_id, 'STAGE_CHANGED', NEW.id,
      jsonb_build_object('model', NEW.model, 'stage', NEW.stage));
  END IF;
  IF NEW.eta_date IS DISTINCT FROM OLD.eta_date AND NEW.stage < 'DELIVERED' THEN
    PERFORM notify_customer(NEW.user_id, 'ETA_CHANGED', NEW.id,
      jsonb_build_object('model', NEW.model, 'etaDate', NEW.eta_date));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_booking_change AFTER UPDATE OF stage, eta_date ON bookings
FOR EACH ROW EXECUTE FUNCTION notify_booking_change();

CREATE TRIGGER publish_change AFTER UPDATE ON bookings
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION publish_row_change('booking');

-- For tables with a booking_id column.
CREATE FUNCTION publish_booking_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_change(user_id, 'booking', id) FROM bookings WHERE id = NEW.booking_id;
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON delivery_updates
FOR EACH ROW EXECUTE FUNCTION publish_booking_change();
