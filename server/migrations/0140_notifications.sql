CREATE TABLE notifications (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The app link that opens the record, such as /leads/<id>.
  path text NOT NULL,
  -- The table of that record, and the ids that decide who sees it. NULL when everyone does.
  record_table text,
  lead_id uuid,
  customer_id uuid,
  job_id uuid,
  -- Set on reminders only.
  appointment_id uuid,
  seen_at timestamptz(3),
  is_mail_pending boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, lead_id) REFERENCES leads ON DELETE CASCADE DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers ON DELETE CASCADE DEFERRABLE,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs ON DELETE CASCADE DEFERRABLE,
  FOREIGN KEY (company_id, appointment_id) REFERENCES appointments ON DELETE CASCADE DEFERRABLE
);
CREATE INDEX ON notifications (company_id, user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (company_id, lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON notifications (company_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON notifications (company_id, job_id) WHERE job_id IS NOT NULL;
CREATE INDEX ON notifications (company_id, appointment_id) WHERE appointment_id IS NOT NULL;
CREATE INDEX ON notifications (company_id, user_id) WHERE is_mail_pending;
CREATE INDEX ON notifications (created_at);
CALL track_changes('notifications');

-- A trigger, so that every way of moving, reassigning or cancelling an appointment is covered.
CREATE FUNCTION delete_outdated_reminder() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE company_id = NEW.company_id AND appointment_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_outdated_reminder AFTER UPDATE ON appointments
FOR EACH ROW WHEN (OLD.start_at <> NEW.start_at OR OLD.assignee_id <> NEW.assignee_id OR NEW.status = 'cancelled')
EXECUTE FUNCTION delete_outdated_reminder();

CREATE INDEX appointments_awaiting_reminder ON appointments (start_at) WHERE status = 'scheduled';

CREATE TABLE notification_settings (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  -- The user's id.
  id uuid NOT NULL,
  mail_enabled boolean NOT NULL DEFAULT true,
  muted_kinds text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
CALL track_changes('notification_settings');

CREATE TABLE device_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  token_secret text NOT NULL,
  platform text NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (company_id, user_id);
