-- Invoices and payments reach devices inside their job's record.
CREATE TABLE invoices (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  number text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('deposit', 'progress', 'final', 'credit_note')),
  amount numeric(16, 2) NOT NULL CHECK (amount > 0),
  -- The part that credit notes and payments have not covered.
  open_amount numeric(16, 2) NOT NULL DEFAULT 0,
  -- The payments applied to it when a later invoice was issued, which that invoice cannot take.
  settled_amount numeric(16, 2) NOT NULL DEFAULT 0,
  note text NOT NULL DEFAULT '',
  -- The customer's { name, address } on the issue date.
  bill_to jsonb NOT NULL,
  issue_date date NOT NULL,
  due_date date,
  credited_invoice_id uuid,
  sent_at timestamptz(3),
  voided_at timestamptz(3),
  void_reason text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CHECK ((kind = 'credit_note') = (credited_invoice_id IS NOT NULL)),
  CHECK ((kind = 'credit_note') = (due_date IS NULL)),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE,
  FOREIGN KEY (company_id, credited_invoice_id) REFERENCES invoices DEFERRABLE
);
CREATE INDEX ON invoices (company_id, job_id);
CREATE INDEX ON invoices (company_id, credited_invoice_id) WHERE credited_invoice_id IS NOT NULL;
CREATE INDEX ON invoices (company_id, due_date) WHERE open_amount > 0;

CREATE TABLE payments (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  kind text NOT NULL DEFAULT 'payment' CHECK (kind IN ('payment', 'refund')),
  amount numeric(16, 2) NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('check', 'cash', 'transfer', 'card')),
  reference text NOT NULL DEFAULT '',
  payment_date date NOT NULL,
  recorded_by_id uuid,
  voided_at timestamptz(3),
  void_reason text,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE,
  FOREIGN KEY (company_id, recorded_by_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON payments (company_id, job_id);
CREATE INDEX ON payments (company_id, payment_date);

CREATE TABLE job_costs (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL,
  category text NOT NULL,
  description text NOT NULL DEFAULT '',
  amount numeric(16, 2) NOT NULL CHECK (amount > 0),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE
);
CREATE INDEX ON job_costs (company_id, job_id);
