CREATE TYPE crash_report_kind AS ENUM ('CRASH', 'UPLOAD_FAILED', 'PAYMENT_FAILED');

-- A report names no customer and no device.
CREATE TABLE crash_reports (
  id uuid PRIMARY KEY,
  kind crash_report_kind NOT NULL,
  code text NOT NULL,
  app_version text NOT NULL,
  platform text NOT NULL,
  frames jsonb NOT NULL,
  trail jsonb NOT NULL,
  occurred_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL
);

CREATE INDEX ON crash_reports (received_at);
