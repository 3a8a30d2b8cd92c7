-- A sheet is staged as a row per batch, which takes a fraction of the time of a row per contact.
CREATE TABLE import_batches (
  company_id uuid NOT NULL,
  import_id uuid NOT NULL,
  batch_number integer NOT NULL,
  -- Gzipped JSON, and the rows in it that the preview counted as new. Both are cleared on import.
  packed_rows bytea,
  new_row_numbers integer[],
  -- The leads or customers that the batch created. NULL until it is imported.
  record_ids uuid[],
  PRIMARY KEY (company_id, import_id, batch_number),
  FOREIGN KEY (company_id, import_id) REFERENCES imports ON DELETE CASCADE
);
ALTER TABLE import_batches ALTER packed_rows SET STORAGE EXTERNAL, ALTER record_ids SET STORAGE EXTERNAL;

-- SQL cannot write gzip, so a draft must be uploaded again, and a running import ends at its last batch.
WITH drafts AS (DELETE FROM imports WHERE status = 'draft' RETURNING company_id, file_id)
DELETE FROM files WHERE (company_id, id) IN (SELECT company_id, file_id FROM drafts);
UPDATE import_rows SET problem = 'Interrupted by an upgrade' WHERE problem IS NULL AND cells IS NOT NULL;
UPDATE imports SET status = 'done', skipped_count = row_count - imported_count WHERE status = 'running';

WITH imported_rows AS (DELETE FROM import_rows WHERE problem IS NULL RETURNING company_id, import_id, record_id)
INSERT INTO import_batches (company_id, import_id, batch_number, record_ids)
SELECT company_id, import_id, 0, array_agg(record_id) FROM imported_rows GROUP BY company_id, import_id;

ALTER TABLE import_rows RENAME TO skipped_import_rows;
ALTER TABLE skipped_import_rows RENAME contact TO name;
ALTER TABLE skipped_import_rows DROP record_id, ALTER name TYPE text USING name->>'name',
  ALTER name SET NOT NULL, ALTER cells SET NOT NULL, ALTER problem SET NOT NULL;

ALTER TABLE imports DROP file_id, DROP last_imported_row, ADD preview_contacts jsonb NOT NULL DEFAULT '[]';

-- Finds a contact by normalized name and address, with which its search text starts.
DROP INDEX leads_company_id_lower_idx, customers_company_id_lower_idx;
CREATE INDEX leads_by_search_prefix ON leads (company_id, left(search_text, 80) COLLATE "C");
CREATE INDEX customers_by_search_prefix ON customers (company_id, left(search_text, 80) COLLATE "C");
