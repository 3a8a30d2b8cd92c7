-- At most one row per company, under the company's id. Without it, the default quick replies apply.
CREATE TABLE message_settings (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = company_id),
  quick_replies jsonb NOT NULL,
  PRIMARY KEY (company_id, id)
);
CALL track_changes('message_settings');
