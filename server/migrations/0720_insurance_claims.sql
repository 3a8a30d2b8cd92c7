CREATE TABLE insurance_claims (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  -- The lead's id, so two devices that start a claim offline write the same row.
  id uuid NOT NULL,
  carrier text NOT NULL,
  claim_number text NOT NULL DEFAULT '',
  adjuster_name text NOT NULL DEFAULT '',
  adjuster_phone text,
  adjuster_email text,
  date_of_loss date,
  replacement_cost numeric(12, 2),
  depreciation numeric(12, 2),
  is_depreciation_recoverable boolean NOT NULL DEFAULT true,
  deductible numeric(12, 2),
  supplements jsonb NOT NULL DEFAULT '[]',
  checks jsonb NOT NULL DEFAULT '[]',
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES leads DEFERRABLE
);
CREATE INDEX ON insurance_claims (company_id, updated_at DESC);
CALL track_changes('insurance_claims');
