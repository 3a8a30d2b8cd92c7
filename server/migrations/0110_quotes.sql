CREATE TABLE quotes (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid NOT NULL,
  number text NOT NULL,
  footprint_sqft integer,
  pitch_rise integer CHECK (pitch_rise BETWEEN 0 AND 24),
  waste_pct integer NOT NULL CHECK (waste_pct BETWEEN 0 AND 30),
  tier text NOT NULL CHECK (tier IN ('good', 'better', 'best')),
  price_per_square numeric(12, 2) NOT NULL,
  line_items jsonb NOT NULL DEFAULT '[]',
  discount numeric(12, 2) NOT NULL DEFAULT 0,
  tax_pct numeric(6, 3) NOT NULL,
  squares numeric(8, 1) NOT NULL,
  subtotal numeric(16, 2) NOT NULL,
  total numeric(16, 2) NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'expired')),
  valid_until date NOT NULL,
  sent_at timestamptz,
  accepted_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, number),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE
);
CREATE INDEX ON quotes (company_id, lead_id);
CALL track_changes('quotes');
