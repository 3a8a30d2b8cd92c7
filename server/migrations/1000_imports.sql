CREATE TABLE imports (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  filename text NOT NULL,
  -- Held only while the import is a draft.
  file_id uuid,
  kind text NOT NULL CHECK (kind IN ('leads', 'customers')),
  mapping text[],
  date_order text,
  lead_status text NOT NULL,
  assignee_id uuid,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'running', 'done', 'undone')),
  columns jsonb NOT NULL DEFAULT '[]',
  ambiguous_date text,
  row_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  imported_count integer NOT NULL DEFAULT 0,
  removed_count integer NOT NULL DEFAULT 0,
  last_imported_row integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, file_id) REFERENCES files DEFERRABLE,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON imports (company_id, file_id) WHERE file_id IS NOT NULL;
CALL track_changes('imports');

CREATE TABLE import_rows (
  company_id uuid NOT NULL,
  import_id uuid NOT NULL,
  row_number integer NOT NULL,
  -- `cells` and `contact` are cleared once the row has become a record.
  cells jsonb,
  contact jsonb,
  problem text,
  -- The id that the row's lead or customer gets.
  record_id uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (company_id, import_id, row_number),
  FOREIGN KEY (company_id, import_id) REFERENCES imports ON DELETE CASCADE
);

CREATE INDEX ON leads (company_id, lower(name));
CREATE INDEX ON customers (company_id, lower(name));
