-- A lead that is added or removed without a customer changes nobody's access, so the function need not run.
DROP TRIGGER log_access_change ON leads;

CREATE TRIGGER log_access_change AFTER UPDATE OF assignee_id, customer_id ON leads
FOR EACH ROW EXECUTE FUNCTION log_lead_access_change();

CREATE TRIGGER log_access_change_on_insert AFTER INSERT ON leads
FOR EACH ROW WHEN (NEW.customer_id IS NOT NULL) EXECUTE FUNCTION log_lead_access_change();

CREATE TRIGGER log_access_change_on_delete AFTER DELETE ON leads
FOR EACH ROW WHEN (OLD.customer_id IS NOT NULL) EXECUTE FUNCTION log_lead_access_change();
