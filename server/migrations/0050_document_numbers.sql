CREATE TABLE document_counters (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  prefix text NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (company_id, prefix)
);
