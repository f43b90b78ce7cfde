-- Tells every server that a customer's record changed. PostgreSQL delivers it at commit.
CREATE FUNCTION publish_change(user_id uuid, topic text, id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF user_id IS NOT NULL THEN
    PERFORM pg_notify('customer_changes', json_build_object('user', user_id, 'topic', topic, 'id', id)::text);
  END IF;
END $$;

-- For tables with a user_id column. The trigger's argument is the topic.
CREATE FUNCTION publish_row_change() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_change(NEW.user_id, TG_ARGV[0], NEW.id);
  IF OLD.user_id IS NOT NULL AND OLD.user_id IS DISTINCT FROM NEW.user_id THEN
    PERFORM publish_change(OLD.user_id, TG_ARGV[0], OLD.id);
  END IF;
  RETURN NULL;
END $$;

-- Aborts a write with a message for the staff console, as SQLSTATE 23514.
CREATE FUNCTION refuse_write(message text) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING MESSAGE = message, ERRCODE = 'check_violation';
END $$;

-- Booking numbers, plates and VINs match regardless of case, spaces and punctuation.
CREATE FUNCTION normalize_reference(reference text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN upper(regexp_replace(reference, '[^A-Za-z0-9]', '', 'g'));

CREATE DOMAIN mobile_number AS text
  CONSTRAINT "a mobile number is +91 and ten digits, such as +919800000001"
  CHECK (VALUE ~ '^\+91[6-9][0-9]{9}$');

CREATE DOMAIN phone_number AS text
  CONSTRAINT "a phone number is digits with an optional leading +"
  CHECK (VALUE ~ '^\+?[0-9]{8,15}$');

-- Not only 17 characters: the chassis number of an older vehicle can be shorter or longer.
CREATE DOMAIN vin AS text
  CONSTRAINT "a VIN is up to 25 capital letters and digits" CHECK (VALUE ~ '^[A-Z0-9]{1,25}$');

CREATE DOMAIN latitude AS double precision
  CONSTRAINT "a latitude is between -90 and 90" CHECK (VALUE BETWEEN -90 AND 90);

CREATE DOMAIN longitude AS double precision
  CONSTRAINT "a longitude is between -180 and 180" CHECK (VALUE BETWEEN -180 AND 180);

CREATE DOMAIN paise AS bigint
  CONSTRAINT "an amount is between 0 and 10^15 paise" CHECK (VALUE BETWEEN 0 AND 1000000000000000);

CREATE DOMAIN odometer_reading AS integer
  CONSTRAINT "an odometer reading is between 0 and 999999 km" CHECK (VALUE BETWEEN 0 AND 999999);

-- For dates and times that staff write: the app cannot show 'infinity' or the year 20270.
CREATE DOMAIN calendar_date AS date
  CONSTRAINT "a date is in the years 1950 to 2099" CHECK (VALUE BETWEEN '1950-01-01' AND '2099-12-31');

CREATE DOMAIN instant AS timestamptz
  CONSTRAINT "a time is in the years 1950 to 2099" CHECK (VALUE BETWEEN '1950-01-01Z' AND '2099-12-31Z');

CREATE FUNCTION to_india_date(at timestamptz) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (at AT TIME ZONE 'Asia/Kolkata')::date;

CREATE TABLE rate_limit_counters (
  key text PRIMARY KEY,
  hit_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE job_runners (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL DEFAULT now()
);
