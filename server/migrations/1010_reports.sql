CREATE INDEX ON leads (company_id, created_at, id);
