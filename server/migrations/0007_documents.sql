CREATE TYPE document_type AS ENUM ('ID_PROOF', 'ADDRESS_PROOF', 'PAN', 'PHOTO');
CREATE TYPE document_status AS ENUM ('MISSING', 'UPLOADED', 'APPROVED', 'REJECTED');

CREATE TABLE document_requirements (
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  type document_type NOT NULL,
  status document_status NOT NULL DEFAULT 'MISSING',
  version integer NOT NULL DEFAULT 0,
  reviewed_version integer,
  reject_reason varchar(200),
  file_key text,
  uploaded_by uuid REFERENCES users ON DELETE SET NULL,
  -- Of every accepted upload, so that the replay of an old one is recognized too.
  idempotency_keys text[] NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (booking_id, type),
  CONSTRAINT "an UPLOADED document has a file" CHECK (status <> 'UPLOADED' OR file_key IS NOT NULL),
  CONSTRAINT "a REJECTED document, and no other, has a reject_reason"
    CHECK ((status = 'REJECTED') = (reject_reason IS NOT NULL))
);
CREATE INDEX ON document_requirements (uploaded_by) WHERE uploaded_by IS NOT NULL;
CREATE INDEX document_review_queue ON document_requirements (updated_at) WHERE status = 'UPLOADED';

CREATE TABLE document_views (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  booking_id uuid NOT NULL REFERENCES bookings,
  type document_type NOT NULL,
  version integer NOT NULL,
  staff_name varchar(100) NOT NULL,
  viewed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON document_views (user_id, booking_id, viewed_at DESC);

CREATE FUNCTION create_document_requirements() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO document_requirements (booking_id, type)
  SELECT id, unnest(enum_range(NULL::document_type))
  FROM new_bookings;
  RETURN NULL;
END $$;

CREATE TRIGGER create_document_requirements AFTER INSERT ON bookings
REFERENCING NEW TABLE AS new_bookings
FOR EACH STATEMENT EXECUTE FUNCTION create_document_requirements();

CREATE FUNCTION check_document_review() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  -- After a single upload, the reviewer can have seen no other version.
  IF OLD.version = 1 THEN
    NEW.reviewed_version := coalesce(NEW.reviewed_version, 1);
  END IF;

  IF (SELECT stage FROM bookings WHERE id = OLD.booking_id) = 'CANCELLED' THEN
    PERFORM refuse_write('The booking is CANCELLED, so its documents are read-only');
  ELSIF OLD.file_key IS NULL THEN
    PERFORM refuse_write(format('%s has no image to review', OLD.type));
  ELSIF NEW.status NOT IN ('APPROVED', 'REJECTED') THEN
    PERFORM refuse_write('A review sets status to APPROVED or REJECTED');
  ELSIF NEW.reviewed_version IS NULL THEN
    PERFORM refuse_write('A review sets reviewed_version to the version that the reviewer saw');
  ELSIF NEW.reviewed_version <> OLD.version THEN
    PERFORM refuse_write(format('%s is at version %s, but version %s was reviewed',
      OLD.type, OLD.version, NEW.reviewed_version));
  END IF;

  NEW.reject_reason := CASE NEW.status WHEN 'REJECTED' THEN nullif(trim(NEW.reject_reason), '') END;
  NEW.updated_at := now();
  RETURN NEW;
END $$;

-- An upload changes version and an erasure changes file_key. Staff can write neither.
CREATE TRIGGER check_document_review BEFORE UPDATE OF status, reject_reason, reviewed_version
ON document_requirements
FOR EACH ROW WHEN (OLD.version = NEW.version AND OLD.file_key IS NOT DISTINCT FROM NEW.file_key
  AND OLD IS DISTINCT FROM NEW)
EXECUTE FUNCTION check_document_review();

CREATE FUNCTION notify_document_rejection() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM notify_customer(user_id, 'DOCUMENT_REJECTED', id, jsonb_build_object('type', NEW.type))
  FROM bookings
  WHERE id = NEW.booking_id;
  RETURN NULL;
END $$;

CREATE TRIGGER notify_document_rejection AFTER UPDATE OF status ON document_requirements
FOR EACH ROW WHEN (OLD.status <> 'REJECTED' AND NEW.status = 'REJECTED')
EXECUTE FUNCTION notify_document_rejection();

CREATE TRIGGER publish_change AFTER UPDATE ON document_requirements
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION publish_booking_change();

CREATE TRIGGER publish_change AFTER INSERT ON document_views
FOR EACH ROW EXECUTE FUNCTION publish_booking_change();
