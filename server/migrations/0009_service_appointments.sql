CREATE TYPE service_type AS ENUM ('PERIODIC', 'REPAIR', 'INSPECTION');
CREATE TYPE appointment_status AS ENUM ('REQUESTED', 'CONFIRMED', 'COMPLETED', 'CANCELLED', 'NO_SHOW');

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The vehicle's owner at the time. NULL after a resale, when only the service record remains.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  centre_id uuid NOT NULL REFERENCES service_centres,
  service_type service_type NOT NULL,
  slot_start timestamptz(3) NOT NULL
    CONSTRAINT "slot_start is in the years 1950 to 2099" CHECK (slot_start BETWEEN '1950-01-01Z' AND '2099-12-31Z'),
  odometer_km odometer_reading NOT NULL,
  notes varchar(500),
  status appointment_status NOT NULL DEFAULT 'REQUESTED',
  final_odometer_km odometer_reading,
  work_done varchar(1000),
  reschedule_count integer NOT NULL DEFAULT 0,
  idempotency_key text COLLATE "C",
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, idempotency_key),
  CONSTRAINT "status COMPLETED and final_odometer_km are given together"
    CHECK ((status = 'COMPLETED') = (final_odometer_km IS NOT NULL))
);
CREATE UNIQUE INDEX "a vehicle has one REQUESTED or CONFIRMED appointment at a time"
  ON appointments (vehicle_id) WHERE status IN ('REQUESTED', 'CONFIRMED');
CREATE INDEX ON appointments (vehicle_id, slot_start DESC) WHERE status = 'COMPLETED';
CREATE INDEX ON appointments (centre_id, slot_start);

-- For inserts by staff. A customer's own insert publishes nothing: the response carries the row,
-- and NOTIFY would serialize the commits of all bookings.
CREATE FUNCTION assign_appointment_owner() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT user_id INTO NEW.user_id FROM vehicles WHERE id = NEW.vehicle_id FOR NO KEY UPDATE;
  PERFORM publish_change(NEW.user_id, 'appointment', NEW.id);
  RETURN NEW;
END $$;

CREATE TRIGGER assign_owner BEFORE INSERT ON appointments
FOR EACH ROW WHEN (NEW.user_id IS NULL) EXECUTE FUNCTION assign_appointment_owner();

CREATE FUNCTION check_appointment_transition() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF (NEW.centre_id, NEW.slot_start) <> (OLD.centre_id, OLD.slot_start) THEN
    IF OLD.status NOT IN ('REQUESTED', 'CONFIRMED') OR NEW.status NOT IN ('REQUESTED', 'CONFIRMED') THEN
      PERFORM refuse_write('Only a REQUESTED or CONFIRMED appointment can move to another slot');
    END IF;
    NEW.reschedule_count := OLD.reschedule_count + 1;
    IF NEW.status = OLD.status THEN
      NEW.status := 'REQUESTED';
    END IF;
  ELSIF NOT (
    OLD.status IN (NEW.status, 'REQUESTED')
    OR (OLD.status = 'CONFIRMED' AND NEW.status <> 'REQUESTED')
    OR (OLD.status = 'NO_SHOW' AND NEW.status = 'COMPLETED')
  ) THEN
    PERFORM refuse_write(format('A %s appointment cannot become %s', OLD.status, NEW.status));
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER check_transition BEFORE UPDATE OF status, centre_id, slot_start ON appointments
FOR EACH ROW EXECUTE FUNCTION check_appointment_transition();

CREATE FUNCTION take_seat() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE service_slots
  SET booked = booked + 1
  WHERE centre_id = NEW.centre_id AND start = NEW.slot_start AND booked < capacity AND is_offered;

  IF NOT FOUND THEN
    RAISE check_violation USING
      CONSTRAINT = 'slot_has_room',
      MESSAGE = format('The centre has no free seat at %s', NEW.slot_start AT TIME ZONE 'Asia/Kolkata');
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION release_seat() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE service_slots SET booked = booked - 1 WHERE centre_id = OLD.centre_id AND start = OLD.slot_start;
  RETURN NULL;
END $$;

-- Locks in key order, so that two appointments that swap slots cannot deadlock.
CREATE FUNCTION lock_both_slots() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM
  FROM service_slots
  WHERE (centre_id, start) IN ((OLD.centre_id, OLD.slot_start), (NEW.centre_id, NEW.slot_start))
  ORDER BY centre_id, start
  FOR NO KEY UPDATE;
  RETURN NULL;
END $$;

CREATE TRIGGER take_seat AFTER INSERT ON appointments
FOR EACH ROW WHEN (NEW.status IN ('REQUESTED', 'CONFIRMED')) EXECUTE FUNCTION take_seat();

CREATE TRIGGER release_seat AFTER UPDATE OF status ON appointments
FOR EACH ROW WHEN (NEW.status = 'CANCELLED' AND OLD.status <> 'CANCELLED') EXECUTE FUNCTION release_seat();

-- Triggers fire in name order.
CREATE TRIGGER move_1_lock_slots AFTER UPDATE OF centre_id, slot_start ON appointments
FOR EACH ROW WHEN (NEW.reschedule_count > OLD.reschedule_count) EXECUTE FUNCTION lock_both_slots();

CREATE TRIGGER move_2_take_seat AFTER UPDATE OF centre_id, slot_start ON appointments
FOR EACH ROW WHEN (NEW.reschedule_count > OLD.reschedule_count) EXECUTE FUNCTION take_seat();

CREATE TRIGGER move_3_release_seat AFTER UPDATE OF centre_id, slot_start ON appointments
FOR EACH ROW WHEN (NEW.reschedule_count > OLD.reschedule_count) EXECUTE FUNCTION release_seat();

CREATE FUNCTION assume_final_odometer() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.final_odometer_km := NEW.odometer_km;
  RETURN NEW;
END $$;

-- Only for a past visit that staff insert: in an update, odometer_km is the customer's unchecked entry.
CREATE TRIGGER assume_final_odometer BEFORE INSERT ON appointments
FOR EACH ROW WHEN (NEW.status = 'COMPLETED' AND NEW.final_odometer_km IS NULL)
EXECUTE FUNCTION assume_final_odometer();

-- Lowers the vehicle's odometer only to correct this visit's own reading.
CREATE FUNCTION copy_final_odometer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE vehicles
  SET odometer_km = NEW.final_odometer_km
  WHERE id = NEW.vehicle_id AND (odometer_km < NEW.final_odometer_km OR odometer_km = OLD.final_odometer_km);
  RETURN NEW;
END $$;

-- BEFORE, because a concurrent booking locks the vehicle and then waits for a changed appointment.
CREATE TRIGGER copy_final_odometer BEFORE INSERT OR UPDATE OF final_odometer_km ON appointments
FOR EACH ROW WHEN (NEW.final_odometer_km IS NOT NULL) EXECUTE FUNCTION copy_final_odometer();

-- The API sets app.is_customer_write, since customers are not notified of their own changes.
CREATE FUNCTION notify_appointment_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF current_setting('app.is_customer_write', true) = 'on' THEN
    RETURN NULL;
  END IF;

  PERFORM notify_customer(NEW.user_id, 'APPOINTMENT_CHANGED', NEW.id,
    jsonb_build_object('status', NEW.status, 'slotStart', NEW.slot_start, 'centreName', name))
  FROM service_centres
  WHERE id = NEW.centre_id;

  IF NEW.status = 'CONFIRMED' AND current_setting('app.bulk_import', true) IS DISTINCT FROM 'on' THEN
    PERFORM graphile_worker.add_job('send_appointment_confirmation',
      json_build_object('appointmentId', NEW.id, 'rescheduleCount', NEW.reschedule_count), max_attempts => 12)
    FROM users
    WHERE id = NEW.user_id AND email IS NOT NULL;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_insert AFTER INSERT ON appointments
FOR EACH ROW WHEN (NEW.status = 'CONFIRMED') EXECUTE FUNCTION notify_appointment_change();

CREATE TRIGGER notify_update AFTER UPDATE ON appointments
FOR EACH ROW WHEN (NEW.status <> OLD.status OR NEW.reschedule_count > OLD.reschedule_count)
EXECUTE FUNCTION notify_appointment_change();

CREATE TRIGGER publish_change AFTER UPDATE ON appointments
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION publish_row_change('appointment');

CREATE FUNCTION detach_appointments() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE appointments
  SET status = 'CANCELLED', user_id = NULL
  WHERE vehicle_id = OLD.id AND status IN ('REQUESTED', 'CONFIRMED');

  UPDATE appointments SET user_id = NULL WHERE user_id = OLD.user_id AND vehicle_id = OLD.id;
  RETURN NULL;
END $$;

-- A resale, whether or not the seller had linked the vehicle, or an account deletion.
CREATE TRIGGER detach_appointments AFTER UPDATE ON vehicles
FOR EACH ROW WHEN (
  (OLD.user_id IS NOT NULL AND NEW.user_id IS DISTINCT FROM OLD.user_id)
  OR (OLD.user_id IS NULL AND NEW.registered_phone <> OLD.registered_phone)
) EXECUTE FUNCTION detach_appointments();

CREATE FUNCTION erase_appointment_notes() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.notes := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER erase_notes BEFORE UPDATE OF user_id ON appointments
FOR EACH ROW WHEN (NEW.user_id IS NULL) EXECUTE FUNCTION erase_appointment_notes();

-- Staff may have booked for the vehicle before its owner linked it.
CREATE FUNCTION attach_live_appointment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE appointments SET user_id = NEW.user_id WHERE vehicle_id = NEW.id AND status IN ('REQUESTED', 'CONFIRMED');
  RETURN NULL;
END $$;

CREATE TRIGGER attach_live_appointment AFTER UPDATE ON vehicles
FOR EACH ROW WHEN (OLD.user_id IS NULL AND NEW.user_id IS NOT NULL) EXECUTE FUNCTION attach_live_appointment();
