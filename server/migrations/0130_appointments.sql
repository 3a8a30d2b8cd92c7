CREATE TABLE appointments (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid,
  job_id uuid,
  customer_id uuid,
  type text NOT NULL,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  assignee_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'en_route', 'on_site', 'completed', 'cancelled')),
  notes text NOT NULL DEFAULT '',
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  CHECK (end_at > start_at),
  CHECK (num_nonnulls(lead_id, job_id, customer_id) > 0),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON appointments (company_id, start_at, id);
CALL track_changes('appointments');
