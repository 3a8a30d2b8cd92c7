-- A company with no row uses the defaults in domain/materialCoverage.js.
CREATE TABLE material_coverages (
  company_id uuid PRIMARY KEY REFERENCES companies ON DELETE CASCADE,
  id uuid GENERATED ALWAYS AS (company_id) STORED,
  bundles_per_square numeric(6, 2) NOT NULL,
  underlayment_roll_squares numeric(6, 2) NOT NULL,
  ice_and_water_roll_ft numeric(6, 2) NOT NULL,
  ice_and_water_eave_row_count integer NOT NULL,
  starter_bundle_ft numeric(6, 2) NOT NULL,
  cap_bundle_ft numeric(6, 2) NOT NULL,
  drip_edge_piece_ft numeric(6, 2) NOT NULL,
  drip_edge_lap_in numeric(6, 2) NOT NULL,
  nails_per_square integer NOT NULL,
  nails_per_box integer NOT NULL
);
CALL track_changes('material_coverages');

-- A list has its job's id, and gets a row when it is first edited or mailed.
CREATE TABLE material_lists (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  eave_ft numeric(7, 2),
  rake_ft numeric(7, 2),
  ridge_ft numeric(7, 2),
  hip_ft numeric(7, 2),
  valley_ft numeric(7, 2),
  shingle_color text NOT NULL,
  quantity_overrides jsonb NOT NULL,
  extra_items jsonb NOT NULL,
  version integer NOT NULL,
  supplier_email text,
  delivery_date date,
  delivery_note text NOT NULL,
  mailed_at timestamptz(3),
  mailed_version integer,
  -- The figures that the list was first mailed with. Later changes to the company's do not alter an order.
  mailed_coverage jsonb,
  mail_state text CHECK (mail_state IN ('pending', 'sent', 'failed')),
  mail_id uuid,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, id) REFERENCES jobs DEFERRABLE
);
CREATE INDEX ON material_lists (company_id, updated_at DESC);
CALL track_changes('material_lists');
