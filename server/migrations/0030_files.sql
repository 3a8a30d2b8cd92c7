CREATE TABLE files (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  content_type text NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
-- Images and PDFs are already compressed.
ALTER TABLE files ALTER content SET STORAGE EXTERNAL;

ALTER TABLE companies ADD FOREIGN KEY (id, logo_file_id) REFERENCES files DEFERRABLE;
