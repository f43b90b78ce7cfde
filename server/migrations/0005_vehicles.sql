CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  registered_phone mobile_number NOT NULL,
  reg_no varchar(20) CONSTRAINT "reg_no is NULL or has letters or digits" CHECK (normalize_reference(reg_no) <> ''),
  vin vin NOT NULL UNIQUE,
  model varchar(100) NOT NULL REFERENCES models,
  variant varchar(100) NOT NULL DEFAULT '',
  colour varchar(100) NOT NULL DEFAULT '',
  dealer_id uuid REFERENCES dealers,
  delivered_on calendar_date NOT NULL,
  odometer_km odometer_reading NOT NULL DEFAULT 0,
  odometer_read_on date NOT NULL DEFAULT to_india_date(now()),
  last_service_on date NOT NULL DEFAULT to_india_date(now()),
  last_service_km integer NOT NULL DEFAULT 0,
  standard_warranty_years integer NOT NULL,
  standard_warranty_km odometer_reading NOT NULL
);
CREATE INDEX ON vehicles (user_id, delivered_on DESC, id);
CREATE UNIQUE INDEX vehicles_reg_no_key ON vehicles (normalize_reference(reg_no));

-- A later change of the model's terms must not alter the cover of a delivered vehicle.
CREATE FUNCTION copy_standard_warranty() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT coalesce(NEW.standard_warranty_years, standard_warranty_years),
         coalesce(NEW.standard_warranty_km, standard_warranty_km)
  INTO NEW.standard_warranty_years, NEW.standard_warranty_km
  FROM models
  WHERE name = NEW.model;

  IF NOT FOUND THEN
    PERFORM refuse_write(format('Model %s is not in the models table', NEW.model));
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_standard_warranty BEFORE INSERT ON vehicles
FOR EACH ROW EXECUTE FUNCTION copy_standard_warranty();

CREATE FUNCTION record_odometer_date() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.odometer_read_on := to_india_date(now());
  RETURN NEW;
END $$;

CREATE TRIGGER record_odometer_date BEFORE UPDATE OF odometer_km ON vehicles
FOR EACH ROW WHEN (NEW.odometer_km <> OLD.odometer_km) EXECUTE FUNCTION record_odometer_date();

-- A row that is inserted already linked is registered to its customer's phone by default.
CREATE FUNCTION copy_customer_phone() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  NEW.registered_phone := (SELECT phone FROM users WHERE id = NEW.user_id);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_customer_phone BEFORE INSERT ON vehicles
FOR EACH ROW WHEN (NEW.registered_phone IS NULL) EXECUTE FUNCTION copy_customer_phone();

-- A new registered phone unlinks the row, unless it is the linked customer's own new number.
CREATE FUNCTION unlink_previous_customer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  NEW.user_id := (SELECT id FROM users WHERE id = OLD.user_id AND phone = NEW.registered_phone);
  RETURN NEW;
END $$;

CREATE TRIGGER unlink_previous_customer BEFORE UPDATE OF registered_phone ON vehicles
FOR EACH ROW WHEN (OLD.registered_phone <> NEW.registered_phone)
EXECUTE FUNCTION unlink_previous_customer();

CREATE TRIGGER publish_insert AFTER INSERT ON vehicles
FOR EACH ROW WHEN (NEW.user_id IS NOT NULL) EXECUTE FUNCTION publish_row_change('vehicle');

CREATE TRIGGER publish_update AFTER UPDATE ON vehicles
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION publish_row_change('vehicle');
