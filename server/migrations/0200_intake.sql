-- The publishable key. It appears in public links, so it is not hashed.
ALTER TABLE companies ADD form_key text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', '');

-- The latest request from each phone and e-mail, including those of repeats, which the lead does not store.
CREATE TABLE intake_contacts (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  contact text NOT NULL,
  lead_id uuid NOT NULL,
  requested_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, contact),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads ON DELETE CASCADE
);
CREATE INDEX ON intake_contacts (company_id, lead_id);

-- The people who take website leads in turn. The lowest `turn` is next.
CREATE TABLE round_robin_members (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL,
  turn bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
