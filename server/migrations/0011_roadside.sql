CREATE TYPE roadside_issue AS ENUM ('BREAKDOWN', 'FLAT_TYRE', 'BATTERY', 'ACCIDENT', 'LOCKOUT', 'FUEL');
CREATE TYPE roadside_status AS ENUM ('OPEN', 'ASSIGNED', 'EN_ROUTE', 'RESOLVED', 'CANCELLED');

CREATE TABLE roadside_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  issue roadside_issue NOT NULL,
  status roadside_status NOT NULL DEFAULT 'OPEN',
  lat latitude,
  lng longitude,
  accuracy_metres double precision,
  is_approximate boolean NOT NULL DEFAULT false,
  landmark varchar(200),
  eta_min integer CONSTRAINT "eta_min is between 0 and 1440" CHECK (eta_min BETWEEN 0 AND 1440),
  eta_set_at timestamptz,
  responder_name varchar(100),
  responder_phone phone_number,
  created_at timestamptz NOT NULL DEFAULT now(),
  closed_at timestamptz,
  UNIQUE (user_id, idempotency_key),
  CONSTRAINT "lat and lng are given together" CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT "a live request has a position or a landmark"
    CHECK (status IN ('RESOLVED', 'CANCELLED') OR lat IS NOT NULL OR landmark IS NOT NULL)
);
CREATE UNIQUE INDEX roadside_requests_one_live_per_vehicle ON roadside_requests (vehicle_id)
  WHERE status IN ('OPEN', 'ASSIGNED', 'EN_ROUTE');
CREATE INDEX ON roadside_requests (user_id, created_at DESC) WHERE status IN ('OPEN', 'ASSIGNED', 'EN_ROUTE');
CREATE INDEX ON roadside_requests (vehicle_id);
CREATE INDEX ON roadside_requests (created_at) WHERE lat IS NOT NULL OR landmark IS NOT NULL;

-- For a request that staff take over the helpline.
CREATE FUNCTION assign_roadside_owner() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT user_id INTO NEW.user_id FROM vehicles WHERE id = NEW.vehicle_id FOR NO KEY UPDATE;
  IF NEW.user_id IS NULL THEN
    PERFORM refuse_write(format('Vehicle %s is not linked to a customer', NEW.vehicle_id));
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER assign_owner BEFORE INSERT ON roadside_requests
FOR EACH ROW WHEN (NEW.user_id IS NULL) EXECUTE FUNCTION assign_roadside_owner();

-- A live request may move back, so that the owner learns that a responder dropped out.
CREATE FUNCTION change_roadside_status() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF OLD.status IN ('RESOLVED', 'CANCELLED') THEN
    PERFORM refuse_write(format('Roadside request %s is %s, which is final', OLD.id, OLD.status));
  ELSIF NEW.status IN ('RESOLVED', 'CANCELLED') THEN
    NEW.closed_at := now();
  ELSIF NEW.status = 'OPEN' THEN
    NEW.responder_name := NULL;
    NEW.responder_phone := NULL;
    NEW.eta_min := NULL;
    NEW.eta_set_at := NULL;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER change_status BEFORE UPDATE OF status ON roadside_requests
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION change_roadside_status();

-- Fires for an unchanged value too: "20 minutes" said again means 20 minutes from now.
CREATE FUNCTION start_roadside_eta() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.eta_set_at := CASE WHEN NEW.eta_min IS NOT NULL THEN now() END;
  RETURN NEW;
END $$;

CREATE TRIGGER start_eta BEFORE INSERT OR UPDATE OF eta_min ON roadside_requests
FOR EACH ROW EXECUTE FUNCTION start_roadside_eta();

CREATE FUNCTION notify_roadside_status() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM pg_notify('roadside_dispatch', json_build_object('id', NEW.id, 'status', NEW.status)::text);
  IF TG_OP = 'UPDATE' THEN
    PERFORM notify_customer(NEW.user_id, 'ROADSIDE_STATUS_CHANGED', NEW.id,
      jsonb_build_object('status', NEW.status), is_urgent => true);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_insert AFTER INSERT ON roadside_requests
FOR EACH ROW WHEN (NEW.status = 'OPEN') EXECUTE FUNCTION notify_roadside_status();

CREATE TRIGGER notify_update AFTER UPDATE OF status ON roadside_requests
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION notify_roadside_status();

CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON roadside_requests
FOR EACH ROW EXECUTE FUNCTION publish_row_change('roadside');

-- Also cancels the request if it is live, since nobody can be sent without a location.
CREATE FUNCTION erase_roadside_location(request_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE roadside_requests
  SET lat = NULL,
      lng = NULL,
      accuracy_metres = NULL,
      is_approximate = false,
      landmark = NULL,
      status = CASE WHEN status = 'RESOLVED' THEN status ELSE 'CANCELLED' END,
      -- During DELETE FROM users, this can run before the foreign key has cleared user_id.
      user_id = (SELECT id FROM users WHERE id = roadside_requests.user_id)
  WHERE id = request_id
$$;

CREATE FUNCTION erase_previous_owner_locations() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM erase_roadside_location(id)
  FROM roadside_requests
  WHERE vehicle_id = NEW.id AND (lat IS NOT NULL OR landmark IS NOT NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER erase_roadside_locations AFTER UPDATE ON vehicles
FOR EACH ROW WHEN (OLD.user_id IS NOT NULL AND NEW.user_id IS DISTINCT FROM OLD.user_id)
EXECUTE FUNCTION erase_previous_owner_locations();
