-- Who sees a customer follows their leads and jobs. So do the records that belong to the customer
-- alone, such as a thread that began before the first lead.
CREATE FUNCTION log_customer_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO record_changes (company_id, table_name, record_id, kind, previous_user_ids)
  SELECT company_id, 'customers', customer_id, 'access', NEW.previous_user_ids
  FROM leads WHERE (company_id, id) = (NEW.company_id, NEW.record_id) AND customer_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER log_customer_access_change AFTER INSERT ON record_changes FOR EACH ROW
WHEN (NEW.kind = 'access' AND NEW.table_name = 'leads')
EXECUTE FUNCTION log_customer_access_change();
