CREATE TABLE photos (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid,
  customer_id uuid,
  -- 'quote' is a deleted site photo that a sent quote still shows.
  purpose text NOT NULL CHECK (purpose IN ('site', 'message', 'change_order', 'quote')),
  full_file_id uuid NOT NULL,
  print_file_id uuid NOT NULL,
  thumbnail_file_id uuid NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  caption text NOT NULL DEFAULT '',
  stage text NOT NULL DEFAULT 'inspection' CHECK (stage IN ('inspection', 'before', 'during', 'after')),
  annotations jsonb NOT NULL DEFAULT '[]',
  is_shared boolean NOT NULL DEFAULT false,
  is_quoted boolean NOT NULL DEFAULT false,
  uploaded_by_id uuid,
  taken_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  CHECK (num_nonnulls(lead_id, customer_id) = 1),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE,
  FOREIGN KEY (company_id, full_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (company_id, print_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (company_id, thumbnail_file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (company_id, uploaded_by_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON photos (company_id, lead_id, taken_at, id);
CREATE INDEX ON photos (company_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON photos (company_id, created_at DESC) WHERE purpose = 'site';
CREATE INDEX ON photos (company_id, full_file_id);
CREATE INDEX ON photos (company_id, print_file_id);
CREATE INDEX ON photos (company_id, thumbnail_file_id);
CALL track_changes('photos');
