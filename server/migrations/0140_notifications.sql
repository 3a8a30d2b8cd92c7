CREATE TABLE notifications (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- The app link that opens the record, such as /leads/<id>.
  path text NOT NULL,
  seen_at timestamptz,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CALL track_changes('notifications');
