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
  notes text NOT NULL DEFAULT '',
  -- The accepted quote's total plus signed change orders; the cancellation charge once cancelled.
  contract_total numeric(16, 2) NOT NULL,
  -- Invoices less credit notes, and payments less refunds. Voided entries are excluded.
  invoiced_total numeric(16, 2) NOT NULL DEFAULT 0,
  paid_total numeric(16, 2) NOT NULL DEFAULT 0 CHECK (paid_total >= 0),
  balance numeric(16, 2) GENERATED ALWAYS AS (contract_total - paid_total) STORED,
  due_now numeric(16, 2) GENERATED ALWAYS AS (invoiced_total - paid_total) STORED,
  -- The earliest due date among unpaid invoices.
  oldest_due_date date,
  -- When a person last chose the status. Automatic transitions leave it unchanged.
  status_changed_at timestamptz(3),
  completed_at timestamptz(3),
  cancel_reason text,
  cancellation_charge numeric(16, 2),
  -- The certificate that was last sent to the customer.
  certificate_file_id uuid,
  site_search_text text NOT NULL DEFAULT '',
  -- The customer's search text followed by site_search_text.
  search_text text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, quote_id),
  CHECK (invoiced_total BETWEEN 0 AND contract_total),
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes DEFERRABLE,
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE,
  FOREIGN KEY (company_id, certificate_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (company_id, sold_by_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON jobs (company_id, lead_id);
CREATE INDEX ON jobs (company_id, customer_id);
CREATE INDEX ON jobs (company_id, sold_by_id);
CREATE INDEX ON jobs (company_id, certificate_file_id) WHERE certificate_file_id IS NOT NULL;
CREATE INDEX ON jobs USING gin (company_id, crew_ids);
CREATE INDEX ON jobs USING gin (company_id, search_text gin_trgm_ops);
CREATE INDEX ON jobs (company_id, created_at DESC, id DESC);
CREATE INDEX ON jobs (company_id, status, created_at DESC, id DESC);
CREATE INDEX jobs_unsettled ON jobs (company_id, created_at DESC, id DESC)
  WHERE status NOT IN ('completed', 'cancelled') OR balance <> 0;
CREATE INDEX ON jobs (company_id, oldest_due_date, id) WHERE due_now > 0;
CREATE INDEX ON jobs (company_id, created_at, id) WHERE balance < 0;
CALL track_changes('jobs');

-- Job records carry their customer's contact details, so the change feed must send them again.
CREATE FUNCTION refresh_customer_jobs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE jobs SET search_text = NEW.search_text || site_search_text
  WHERE company_id = NEW.company_id AND customer_id = NEW.id;
  RETURN NULL;
END $$;

-- Triggers fire in name order, and jobs must be locked before appointments.
CREATE TRIGGER copy_to_jobs AFTER UPDATE OF name, phone, email, search_text ON customers
FOR EACH ROW EXECUTE FUNCTION refresh_customer_jobs();

-- A job grants access to records that belong to its lead, such as the thread and the customer.
CREATE FUNCTION log_job_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO record_changes (company_id, table_name, record_id, kind, previous_user_ids)
  VALUES (NEW.company_id, 'leads', NEW.lead_id, 'access', array_remove(OLD.crew_ids || OLD.sold_by_id, NULL));
  RETURN NULL;
END $$;

CREATE TRIGGER log_access_change AFTER INSERT OR UPDATE OF crew_ids, sold_by_id ON jobs
FOR EACH ROW EXECUTE FUNCTION log_job_access_change();
