-- Notifications that wait to be pushed. A send_push_batch job claims up to 100 by setting batch_id.
CREATE TABLE pending_pushes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  notification_id uuid NOT NULL UNIQUE REFERENCES notifications ON DELETE CASCADE,
  batch_id uuid,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON pending_pushes (id) WHERE batch_id IS NULL;
CREATE INDEX ON pending_pushes (batch_id) WHERE batch_id IS NOT NULL;

-- One row, through which all servers share the push provider's rate limit.
CREATE TABLE push_rate_limit (reserved_until timestamptz NOT NULL);
INSERT INTO push_rate_limit VALUES (now());

-- A transaction adds one job per 100 pending pushes, so every one of them gets claimed. A shared
-- job key would add fewer, but would make all notifying transactions wait on that job's row lock.
CREATE FUNCTION queue_push() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  queued_count integer := coalesce(nullif(current_setting('app.queued_push_count', true), ''), '0');
BEGIN
  IF NOT EXISTS (SELECT FROM users WHERE id = NEW.user_id AND push_token IS NOT NULL) THEN
    RETURN NULL;
  END IF;

  IF NEW.is_urgent THEN
    PERFORM graphile_worker.add_job(
      'send_urgent_push', json_build_object('notificationId', NEW.id), max_attempts => 30, priority => -10);
    RETURN NULL;
  END IF;

  INSERT INTO pending_pushes (notification_id) VALUES (NEW.id);
  PERFORM set_config('app.queued_push_count', (queued_count + 1)::text, true);
  IF queued_count % 100 = 0 THEN
    PERFORM graphile_worker.add_job(
      'send_push_batch', json_build_object('batchId', gen_random_uuid()), max_attempts => 600, priority => 10);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_push AFTER INSERT ON notifications
FOR EACH ROW EXECUTE FUNCTION queue_push();
