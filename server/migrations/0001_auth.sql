CREATE TYPE language AS ENUM ('en', 'hi');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone mobile_number UNIQUE,
  name varchar(100) NOT NULL DEFAULT '',
  email varchar(254),
  language language NOT NULL DEFAULT 'en',
  muted_categories text[] NOT NULL DEFAULT '{}',
  push_token text UNIQUE,
  push_session_id uuid,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text COLLATE "C" NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE one_time_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON one_time_codes (recipient, created_at);

CREATE FUNCTION end_sessions_of_user() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM sessions WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER end_sessions_on_phone_change AFTER UPDATE OF phone ON users
FOR EACH ROW WHEN (OLD.phone IS DISTINCT FROM NEW.phone) EXECUTE FUNCTION end_sessions_of_user();

-- An ended session loses its push token and its sockets.
CREATE FUNCTION release_session() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users
  SET push_token = NULL, push_session_id = NULL
  WHERE id = OLD.user_id AND push_session_id = OLD.id;

  PERFORM publish_change(OLD.user_id, 'session', OLD.id);
  RETURN NULL;
END $$;

CREATE TRIGGER release_session AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION release_session();

CREATE FUNCTION publish_profile_change() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM publish_change(NEW.id, 'profile', NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER publish_change AFTER UPDATE OF name, email, language, muted_categories ON users
FOR EACH ROW EXECUTE FUNCTION publish_profile_change();
