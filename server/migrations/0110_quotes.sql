-- Rows are never updated, so a quote keeps the wording that it was made with.
CREATE TABLE quote_terms (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  terms text NOT NULL,
  cancellation_notice text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id)
);
CALL track_changes('quote_terms');

CREATE TABLE price_books (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL CHECK (id = company_id),
  tiers jsonb NOT NULL,
  saved_items jsonb NOT NULL,
  roof_taxed boolean NOT NULL,
  deposit_pct integer NOT NULL,
  valid_day_count integer NOT NULL,
  terms_id uuid,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, terms_id) REFERENCES quote_terms DEFERRABLE
);
CALL track_changes('price_books');

CREATE TABLE quotes (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid NOT NULL,
  number text NOT NULL,
  kind text NOT NULL DEFAULT 'simple' CHECK (kind IN ('simple', 'sections', 'repair')),
  footprint_sqft integer,
  pitch_rise integer CHECK (pitch_rise BETWEEN 0 AND 24),
  sections jsonb NOT NULL DEFAULT '[]',
  waste_pct integer NOT NULL CHECK (waste_pct BETWEEN 0 AND 30),
  tier text NOT NULL CHECK (tier IN ('good', 'better', 'best')),
  price_per_square numeric(12, 2) NOT NULL,
  product text NOT NULL DEFAULT '',
  warranty text NOT NULL DEFAULT '',
  alternatives jsonb NOT NULL DEFAULT '[]',
  line_items jsonb NOT NULL DEFAULT '[]',
  discount numeric(12, 2) NOT NULL DEFAULT 0,
  tax_pct numeric(6, 3) NOT NULL,
  roof_taxed boolean NOT NULL DEFAULT true,
  deposit_pct integer NOT NULL DEFAULT 0,
  notes text NOT NULL DEFAULT '',
  terms_id uuid,
  valid_until date NOT NULL,
  squares numeric(8, 1) NOT NULL,
  subtotal numeric(16, 2) NOT NULL,
  total numeric(16, 2) NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'expired')),
  -- The latest frozen revision and its status. Both outlast an edit, which sets status to 'draft'.
  revision integer NOT NULL DEFAULT 0,
  customer_status text CHECK (customer_status IN ('sent', 'accepted', 'declined', 'expired')),
  -- The tier and optional items that were accepted.
  selection jsonb,
  sent_at timestamptz,
  accepted_at timestamptz,
  declined_at timestamptz,
  decline_reason text,
  -- When it expired because another quote of the lead was accepted.
  superseded_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_by_id uuid,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, terms_id) REFERENCES quote_terms DEFERRABLE,
  FOREIGN KEY (company_id, created_by_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON quotes (company_id, lead_id);
CREATE INDEX ON quotes (company_id, created_at DESC, id DESC);
CREATE INDEX ON quotes (company_id, status, created_at DESC, id DESC);
CREATE INDEX ON quotes (company_id, terms_id) WHERE terms_id IS NOT NULL;
CREATE INDEX ON quotes (company_id, created_by_id);
CREATE INDEX ON quotes (valid_until) WHERE status IN ('draft', 'sent');
CALL track_changes('quotes');

-- Quote records carry their lead's name and address, so the feed must send them again.
CREATE FUNCTION log_quote_contact_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO record_changes (company_id, table_name, record_id, kind)
  SELECT company_id, 'quotes', id, 'saved' FROM quotes WHERE company_id = NEW.company_id AND lead_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER log_quote_contact_change AFTER UPDATE OF name, address ON leads
FOR EACH ROW WHEN (OLD.name <> NEW.name OR OLD.address <> NEW.address)
EXECUTE FUNCTION log_quote_contact_change();

-- What was sent or accepted. Rows are never updated.
CREATE TABLE quote_revisions (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  quote_id uuid NOT NULL,
  revision integer NOT NULL,
  content jsonb NOT NULL,
  total numeric(16, 2) NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, quote_id, revision),
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes DEFERRABLE
);

-- Every signature is kept with the content that the signer saw, whether or not it won the job.
CREATE TABLE quote_signatures (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  quote_id uuid NOT NULL,
  content jsonb NOT NULL,
  selection jsonb NOT NULL,
  total numeric(16, 2) NOT NULL,
  signer_name text NOT NULL,
  strokes jsonb NOT NULL,
  consent_text text NOT NULL,
  signed_at timestamptz(3) NOT NULL,
  method text NOT NULL CHECK (method IN ('link', 'in_person')),
  -- The team member on whose device it was signed.
  witness_id uuid,
  state text NOT NULL CHECK (state IN ('accepted', 'conflict', 'dismissed')),
  conflict_reason text,
  -- The id that the signing device gave the customer, for its queued writes.
  proposed_customer_id uuid,
  -- The signed copy, and when it went to the customer.
  file_id uuid,
  copy_sent_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, quote_id) REFERENCES quotes DEFERRABLE,
  FOREIGN KEY (company_id, witness_id) REFERENCES users (company_id, id) DEFERRABLE,
  FOREIGN KEY (company_id, file_id) REFERENCES files DEFERRABLE
);
CREATE INDEX ON quote_signatures (company_id, quote_id);
CREATE UNIQUE INDEX ON quote_signatures (company_id, quote_id) WHERE state = 'accepted';
CREATE INDEX ON quote_signatures (company_id, witness_id);
CREATE INDEX ON quote_signatures (company_id, file_id);
