CREATE TABLE jobs (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  quote_id uuid NOT NULL,
  lead_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  sold_by_id uuid,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'scheduled', 'in_progress', 'completed', 'on_hold', 'cancelled')),
  crew_ids uuid[] NOT NULL DEFAULT '{}',
  address text NOT NULL,
  scope jsonb NOT NULL,
  -- The accepted quote's total plus signed change orders.
  contract_total numeric(16, 2) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, quote_id),
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes DEFERRABLE,
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE,
  FOREIGN KEY (company_id, sold_by_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON jobs (company_id, lead_id);
CREATE INDEX ON jobs (company_id, customer_id);
CALL track_changes('jobs');

-- A job grants access to records that belong to its lead, such as the thread and the customer.
CREATE FUNCTION log_job_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO record_changes (company_id, table_name, record_id, kind, previous_user_ids)
  VALUES (NEW.company_id, 'leads', NEW.lead_id, 'access', array_remove(OLD.crew_ids || OLD.sold_by_id, NULL));
  RETURN NULL;
END $$;

CREATE TRIGGER log_access_change AFTER INSERT OR UPDATE OF crew_ids, sold_by_id ON jobs
FOR EACH ROW EXECUTE FUNCTION log_job_access_change();
