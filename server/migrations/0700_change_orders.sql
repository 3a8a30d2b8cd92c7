CREATE TABLE change_orders (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL,
  number text NOT NULL,
  title text NOT NULL,
  notes text NOT NULL DEFAULT '',
  line_items jsonb NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  tax_pct numeric(6, 3) NOT NULL,
  -- Negative for a credit.
  subtotal numeric(16, 2) NOT NULL,
  total numeric(16, 2) NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'sent', 'signed', 'declined', 'withdrawn')),
  version integer NOT NULL DEFAULT 1,
  sent_at timestamptz(3),
  -- When it was signed, declined or withdrawn.
  closed_at timestamptz(3),
  signature jsonb,
  -- The PDF that was sent to the customer after signing.
  signed_file_id uuid,
  decline_reason text,
  created_by_id uuid,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  CHECK ((status = 'signed') = (signature IS NOT NULL)),
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE,
  FOREIGN KEY (company_id, signed_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (company_id, created_by_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON change_orders (company_id, job_id);
CREATE INDEX ON change_orders (company_id, created_at DESC, id DESC);
CREATE INDEX ON change_orders (company_id, signed_file_id) WHERE signed_file_id IS NOT NULL;
CALL track_changes('change_orders');
