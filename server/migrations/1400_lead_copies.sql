-- Quotes and threads hold copies of the columns that their lists filter on, so that a list reads
-- no lead for the rows that it skips.
ALTER TABLE quotes ADD customer_name text, ADD address text, ADD assignee_id uuid, ADD search_text text;
UPDATE quotes
SET (customer_name, address, assignee_id, search_text) = (leads.name, leads.address, leads.assignee_id, leads.search_text)
FROM leads WHERE (leads.company_id, leads.id) = (quotes.company_id, quotes.lead_id);
ALTER TABLE quotes ALTER customer_name SET NOT NULL, ALTER address SET NOT NULL, ALTER search_text SET NOT NULL;

-- Without the lock, a concurrent reassignment would miss the new quote and leave it with the previous assignee.
CREATE FUNCTION copy_lead_to_new_quote() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT name, address, assignee_id, search_text INTO NEW.customer_name, NEW.address, NEW.assignee_id, NEW.search_text
  FROM leads WHERE company_id = NEW.company_id AND id = NEW.lead_id FOR NO KEY UPDATE;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_lead BEFORE INSERT ON quotes FOR EACH ROW EXECUTE FUNCTION copy_lead_to_new_quote();

CREATE FUNCTION copy_lead_to_quotes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE quotes
  SET (customer_name, address, assignee_id, search_text) = (NEW.name, NEW.address, NEW.assignee_id, NEW.search_text)
  WHERE company_id = NEW.company_id AND lead_id = NEW.id;
  RETURN NULL;
END $$;

-- Triggers fire in name order, and quotes must be locked before appointments.
CREATE TRIGGER copy_to_quotes AFTER UPDATE ON leads FOR EACH ROW
WHEN ((OLD.name, OLD.address, OLD.assignee_id, OLD.search_text)
  IS DISTINCT FROM (NEW.name, NEW.address, NEW.assignee_id, NEW.search_text))
EXECUTE FUNCTION copy_lead_to_quotes();

DROP FUNCTION log_quote_contact_change CASCADE;

ALTER TABLE threads ADD search_text text;
UPDATE threads SET search_text = contact.search_text FROM thread_contacts contact
WHERE (contact.company_id, contact.id) = (threads.company_id, threads.id)
  AND contact.lead_id IS NOT DISTINCT FROM threads.lead_id;
ALTER TABLE threads ALTER search_text SET NOT NULL;

CREATE OR REPLACE FUNCTION copy_lead_to_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET (customer_id, name, phone, email, address, search_text)
    = (NEW.customer_id, NEW.name, NEW.phone, NEW.email, NEW.address, NEW.search_text)
  WHERE company_id = NEW.company_id AND lead_id = NEW.id;
  RETURN NULL;
END $$;

CREATE OR REPLACE FUNCTION copy_customer_to_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET (name, phone, email, address, search_text) = (NEW.name, NEW.phone, NEW.email, NEW.address, NEW.search_text)
  WHERE company_id = NEW.company_id AND id = NEW.id AND lead_id IS NULL;
  RETURN NULL;
END $$;

CREATE INDEX ON quotes (company_id, assignee_id, status);
CREATE INDEX ON quotes USING gin (company_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 1024);
CREATE INDEX ON threads USING gin (company_id, search_text gin_trgm_ops) WITH (gin_pending_list_limit = 1024);
ANALYZE quotes, threads;
