-- A trusted extension: the database's owner can create it without being a superuser.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE warranty_purchase_status AS ENUM ('PENDING', 'ACTIVE', 'FAILED', 'REFUNDED');
CREATE TYPE refund_reason AS ENUM ('WRONG_AMOUNT', 'ALREADY_COVERED', 'OWNER_CHANGED', 'REVERSED');
CREATE TYPE covered_part AS ENUM (
  'ENGINE', 'TRANSMISSION', 'ELECTRICAL', 'STEERING', 'SUSPENSION', 'AIR_CONDITIONING'
);

CREATE TABLE warranty_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  model varchar(100) NOT NULL REFERENCES models,
  years integer NOT NULL CONSTRAINT "years is between 1 and 10" CHECK (years BETWEEN 1 AND 10),
  km_limit odometer_reading NOT NULL,
  price paise NOT NULL CONSTRAINT "price is above 0" CHECK (price > 0),
  max_vehicle_age_days integer NOT NULL
    CONSTRAINT "max_vehicle_age_days is between 0 and 10000" CHECK (max_vehicle_age_days BETWEEN 0 AND 10000),
  max_odometer_km odometer_reading NOT NULL,
  covered_parts covered_part[] NOT NULL DEFAULT '{ENGINE,TRANSMISSION,ELECTRICAL}'
    CONSTRAINT "covered_parts has at least one part and no NULL"
    CHECK (cardinality(covered_parts) > 0 AND array_position(covered_parts, NULL) IS NULL),
  is_withdrawn boolean NOT NULL DEFAULT false,
  UNIQUE (model, years, km_limit)
);

CREATE TABLE warranty_purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The buyer. The cover belongs to whoever owns the vehicle.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  plan_id uuid NOT NULL REFERENCES warranty_plans,
  status warranty_purchase_status NOT NULL DEFAULT 'PENDING',
  certificate_no text UNIQUE,
  starts_on date NOT NULL,
  ends_on date NOT NULL,
  -- The plan's terms at the time of purchase.
  years integer NOT NULL,
  km_limit odometer_reading NOT NULL,
  price paise NOT NULL,
  covered_parts covered_part[] NOT NULL,
  odometer_km odometer_reading NOT NULL,
  -- What the provider captured.
  payment_id text UNIQUE,
  paid_amount paise,
  -- Committed before the provider is asked to refund, so that a crash cannot reverse the decision.
  refund_reason refund_reason,
  -- When the provider is next asked about this purchase. NULL once nothing can change.
  next_check_at timestamptz,
  idempotency_key text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (user_id, idempotency_key),
  CONSTRAINT "an ACTIVE or REFUNDED purchase has a payment"
    CHECK (status IN ('PENDING', 'FAILED') OR (payment_id IS NOT NULL AND paid_amount IS NOT NULL)),
  CONSTRAINT "an ACTIVE purchase is paid exactly and not being refunded"
    CHECK (status <> 'ACTIVE' OR (paid_amount = price AND refund_reason IS NULL)),
  CONSTRAINT "a vehicle has one PENDING or ACTIVE purchase for a period"
    EXCLUDE USING gist (vehicle_id WITH =, daterange(starts_on, ends_on, '[]') WITH &&)
    WHERE (status IN ('PENDING', 'ACTIVE'))
);
CREATE INDEX ON warranty_purchases (vehicle_id, created_at DESC);
CREATE INDEX ON warranty_purchases (next_check_at) WHERE next_check_at IS NOT NULL;

-- For cover that was sold outside the app, which the database's owner inserts.
CREATE FUNCTION copy_plan_terms() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  SELECT plan.years, plan.km_limit, plan.price, plan.covered_parts, coalesce(NEW.user_id, vehicle.user_id),
         coalesce(NEW.odometer_km, vehicle.odometer_km), CASE WHEN NEW.status IN ('ACTIVE', 'REFUNDED') THEN plan.price END
  INTO NEW.years, NEW.km_limit, NEW.price, NEW.covered_parts, NEW.user_id, NEW.odometer_km, NEW.paid_amount
  FROM warranty_plans AS plan, vehicles AS vehicle
  WHERE plan.id = NEW.plan_id AND vehicle.id = NEW.vehicle_id;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_plan_terms BEFORE INSERT ON warranty_purchases
FOR EACH ROW WHEN (NEW.price IS NULL) EXECUTE FUNCTION copy_plan_terms();

CREATE SEQUENCE certificate_numbers START 10000001;

CREATE FUNCTION assign_certificate_no() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.certificate_no := 'EW-' || nextval('certificate_numbers');
  RETURN NEW;
END $$;

CREATE TRIGGER assign_certificate_no BEFORE INSERT OR UPDATE OF status ON warranty_purchases
FOR EACH ROW WHEN (NEW.status = 'ACTIVE' AND NEW.certificate_no IS NULL)
EXECUTE FUNCTION assign_certificate_no();

CREATE FUNCTION notify_warranty_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  vehicle vehicles;
BEGIN
  SELECT * INTO vehicle FROM vehicles WHERE id = NEW.vehicle_id;

  IF NEW.status = 'ACTIVE' THEN
    PERFORM publish_change(vehicle.user_id, 'warranty', NEW.id);
    PERFORM notify_customer(vehicle.user_id, 'WARRANTY_ACTIVATED', NEW.id,
      jsonb_build_object('model', vehicle.model, 'endsOn', NEW.ends_on));
  ELSIF NEW.status = 'REFUNDED' THEN
    PERFORM notify_customer(NEW.user_id, 'WARRANTY_REFUNDED', NEW.id,
      jsonb_build_object('amount', NEW.paid_amount));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_warranty_change AFTER UPDATE OF status ON warranty_purchases
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION notify_warranty_change();

CREATE TRIGGER publish_insert AFTER INSERT ON warranty_purchases
FOR EACH ROW EXECUTE FUNCTION publish_row_change('warranty');

CREATE TRIGGER publish_update AFTER UPDATE ON warranty_purchases
FOR EACH ROW WHEN ((OLD.status, OLD.refund_reason) IS DISTINCT FROM (NEW.status, NEW.refund_reason))
EXECUTE FUNCTION publish_row_change('warranty');
