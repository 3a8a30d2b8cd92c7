-- The members who may see a customer or a lead's thread, so that a member's list skips the other rows
-- without reading their leads and jobs. NULL, or a NULL element, stands for every member.
-- It only narrows a read: server/access/visibility.js still decides each row.
ALTER TABLE customers ADD viewer_ids uuid[];
ALTER TABLE threads ADD viewer_ids uuid[];

CREATE VIEW lead_viewers AS
SELECT company_id, id AS lead_id, customer_id, assignee_id AS user_id FROM leads
UNION ALL
SELECT company_id, lead_id, customer_id, unnest(array_remove(crew_ids || sold_by_id, NULL)) FROM jobs;

CREATE FUNCTION list_viewer_ids(customer customers) RETURNS uuid[] LANGUAGE sql STABLE AS $$
  SELECT array_agg(DISTINCT user_id) FROM lead_viewers WHERE company_id = customer.company_id AND customer_id = customer.id
$$;

CREATE FUNCTION list_viewer_ids(thread threads) RETURNS uuid[] LANGUAGE sql STABLE AS $$
  SELECT array_agg(DISTINCT user_id) FROM lead_viewers WHERE company_id = thread.company_id AND lead_id = thread.lead_id
$$;

UPDATE customers t SET viewer_ids = list_viewer_ids(t);
UPDATE threads t SET viewer_ids = list_viewer_ids(t);

-- Without the lock, a concurrent change of crew would miss the new thread. The caller has locked the lead.
CREATE FUNCTION set_new_thread_viewers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM jobs WHERE company_id = NEW.company_id AND lead_id = NEW.lead_id FOR NO KEY UPDATE;
  NEW.viewer_ids := list_viewer_ids(NEW);
  RETURN NEW;
END $$;

CREATE TRIGGER set_viewers BEFORE INSERT ON threads FOR EACH ROW EXECUTE FUNCTION set_new_thread_viewers();

-- Each row is locked by a statement of its own, so that the update reads what the previous lock holder left.
CREATE FUNCTION apply_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.table_name = 'customers' THEN
    PERFORM FROM customers WHERE (company_id, id) = (NEW.company_id, NEW.record_id) FOR NO KEY UPDATE;
    UPDATE customers t SET viewer_ids = list_viewer_ids(t) WHERE (company_id, id) = (NEW.company_id, NEW.record_id);
  ELSE
    -- Who sees a customer follows their leads and jobs. So do the records that belong to the customer
    -- alone, such as a thread that began before the first lead.
    INSERT INTO record_changes (company_id, table_name, record_id, kind, previous_user_ids)
    SELECT company_id, 'customers', customer_id, 'access', NEW.previous_user_ids
    FROM leads WHERE (company_id, id) = (NEW.company_id, NEW.record_id) AND customer_id IS NOT NULL;

    PERFORM FROM threads WHERE (company_id, id) = (NEW.company_id, NEW.record_id) FOR NO KEY UPDATE;
    UPDATE threads t SET viewer_ids = list_viewer_ids(t) WHERE (company_id, id) = (NEW.company_id, NEW.record_id);
  END IF;
  RETURN NULL;
END $$;

DROP FUNCTION log_customer_access_change CASCADE;
CREATE TRIGGER apply_access_change AFTER INSERT ON record_changes FOR EACH ROW
WHEN (NEW.kind = 'access') EXECUTE FUNCTION apply_access_change();

-- A user belongs to one company. Unless PostgreSQL knows that, it expects too few of a member's rows,
-- and sorts them all to return one page.
CREATE STATISTICS leads_by_assignee (mcv) ON company_id, assignee_id FROM leads;
CREATE STATISTICS jobs_by_seller (mcv) ON company_id, sold_by_id FROM jobs;
ANALYZE leads, jobs, customers, threads;
