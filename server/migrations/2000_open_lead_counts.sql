-- An assignee's rows add up to their number of open leads. Writers only append, so they never wait for
-- each other, and a periodic task merges the rows.
CREATE TABLE open_lead_counts (
  company_id uuid NOT NULL,
  assignee_id uuid,
  lead_count integer NOT NULL
);
CREATE INDEX ON open_lead_counts (company_id);

-- TG_ARGV[0] is 1 for new rows and -1 for old ones.
CREATE FUNCTION count_open_leads() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO open_lead_counts
  SELECT company_id, assignee_id, count(*) * TG_ARGV[0]::integer FROM changed_rows
  WHERE status IN ('new', 'contacted', 'scheduled', 'quoted') GROUP BY company_id, assignee_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_insert AFTER INSERT ON leads REFERENCING NEW TABLE AS changed_rows
EXECUTE FUNCTION count_open_leads('1');
CREATE TRIGGER count_update_new AFTER UPDATE ON leads REFERENCING NEW TABLE AS changed_rows
EXECUTE FUNCTION count_open_leads('1');
CREATE TRIGGER count_update_old AFTER UPDATE ON leads REFERENCING OLD TABLE AS changed_rows
EXECUTE FUNCTION count_open_leads('-1');
CREATE TRIGGER count_delete AFTER DELETE ON leads REFERENCING OLD TABLE AS changed_rows
EXECUTE FUNCTION count_open_leads('-1');

INSERT INTO open_lead_counts
SELECT company_id, assignee_id, count(*) FROM leads
WHERE status IN ('new', 'contacted', 'scheduled', 'quoted') GROUP BY company_id, assignee_id;
