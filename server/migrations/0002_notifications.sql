CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  target_id uuid NOT NULL,
  params jsonb NOT NULL DEFAULT '{}',
  is_urgent boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  read_at timestamptz
);
CREATE INDEX ON notifications (user_id, created_at);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE read_at IS NULL;

-- Does nothing for an unlinked record, or in a transaction that set app.bulk_import.
CREATE FUNCTION notify_customer(
  user_id uuid, kind text, target_id uuid, params jsonb, is_urgent boolean DEFAULT false
) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF user_id IS NOT NULL AND current_setting('app.bulk_import', true) IS DISTINCT FROM 'on' THEN
    INSERT INTO notifications (user_id, kind, target_id, params, is_urgent)
    VALUES (user_id, kind, target_id, params, is_urgent);
  END IF;
END $$;

CREATE TRIGGER publish_change AFTER INSERT ON notifications
FOR EACH ROW EXECUTE FUNCTION publish_row_change('notification');
