CREATE TABLE follow_ups (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid NOT NULL,
  quote_id uuid,
  job_id uuid,
  assignee_id uuid NOT NULL,
  note text NOT NULL DEFAULT '',
  due_at timestamptz(3) NOT NULL,
  is_notified boolean NOT NULL DEFAULT false,
  completed_at timestamptz(3),
  outcome text CHECK (outcome IN ('talked', 'voicemail', 'no_answer')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes ON DELETE SET NULL (quote_id) DEFERRABLE,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON follow_ups (company_id, due_at, id) WHERE completed_at IS NULL;
CREATE INDEX ON follow_ups (company_id, completed_at);
CREATE INDEX ON follow_ups (company_id, lead_id);
CREATE INDEX ON follow_ups (company_id, quote_id) WHERE quote_id IS NOT NULL;
CREATE INDEX ON follow_ups (company_id, job_id) WHERE job_id IS NOT NULL;
CREATE INDEX ON follow_ups (due_at) WHERE completed_at IS NULL AND NOT is_notified;
CALL track_changes('follow_ups');

CREATE TRIGGER refresh_follow_ups AFTER UPDATE ON leads FOR EACH ROW
WHEN ((OLD.name, OLD.phone) IS DISTINCT FROM (NEW.name, NEW.phone))
EXECUTE FUNCTION touch_referencing_rows('follow_ups', 'lead_id');

CREATE FUNCTION refresh_customer_follow_ups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE follow_ups SET job_id = job_id
  WHERE company_id = NEW.company_id
    AND job_id IN (SELECT id FROM jobs WHERE (company_id, customer_id) = (NEW.company_id, NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_follow_ups AFTER UPDATE ON customers FOR EACH ROW
WHEN ((OLD.name, OLD.phone) IS DISTINCT FROM (NEW.name, NEW.phone))
EXECUTE FUNCTION refresh_customer_follow_ups();

-- Open follow-ups move with their lead, so that none stays with a member who can no longer see it.
CREATE FUNCTION reassign_lead_follow_ups() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE follow_ups SET assignee_id = NEW.assignee_id, is_notified = false
  FROM users
  WHERE (follow_ups.company_id, follow_ups.lead_id) = (NEW.company_id, NEW.id)
    AND follow_ups.job_id IS NULL AND follow_ups.completed_at IS NULL
    AND users.id = follow_ups.assignee_id AND users.id <> NEW.assignee_id
    AND (users.role = 'member' OR users.id = OLD.assignee_id);
  RETURN NULL;
END $$;

CREATE TRIGGER reassign_follow_ups AFTER UPDATE ON leads FOR EACH ROW
WHEN (NEW.assignee_id IS NOT NULL AND OLD.assignee_id IS DISTINCT FROM NEW.assignee_id)
EXECUTE FUNCTION reassign_lead_follow_ups();
