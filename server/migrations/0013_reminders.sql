-- `occasion` tells a target's reminders apart: the day of the last service, of the slot, or the last day to buy.
CREATE TABLE sent_reminders (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL,
  kind text COLLATE "C" NOT NULL,
  occasion text COLLATE "C" NOT NULL,
  PRIMARY KEY (user_id, target_id, kind, occasion)
);
