CREATE FUNCTION queue_push() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'send_push',
    json_build_object('notificationId', NEW.id),
    max_attempts => 10,
    priority => CASE WHEN NEW.is_urgent THEN -10 ELSE 10 END
  );
  RETURN NULL;
END $$;

CREATE TRIGGER queue_push AFTER INSERT ON notifications
FOR EACH ROW EXECUTE FUNCTION queue_push();
