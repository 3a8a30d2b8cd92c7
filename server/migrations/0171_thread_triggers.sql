-- Triggers, so that no way of editing a lead or a customer can bypass these rules.
CREATE FUNCTION copy_lead_to_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads
  SET (customer_id, name, phone, email, address) = (NEW.customer_id, NEW.name, NEW.phone, NEW.email, NEW.address)
  WHERE company_id = NEW.company_id AND lead_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_to_thread AFTER UPDATE ON leads FOR EACH ROW
WHEN ((OLD.customer_id, OLD.name, OLD.phone, OLD.email, OLD.address)
  IS DISTINCT FROM (NEW.customer_id, NEW.name, NEW.phone, NEW.email, NEW.address))
EXECUTE FUNCTION copy_lead_to_thread();

CREATE FUNCTION copy_customer_to_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE threads SET (name, phone, email, address) = (NEW.name, NEW.phone, NEW.email, NEW.address)
  WHERE company_id = NEW.company_id AND id = NEW.id AND lead_id IS NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_to_thread AFTER UPDATE ON customers FOR EACH ROW
WHEN ((OLD.name, OLD.phone, OLD.email, OLD.address) IS DISTINCT FROM (NEW.name, NEW.phone, NEW.email, NEW.address))
EXECUTE FUNCTION copy_customer_to_thread();

-- The old e-mail or phone may be a stranger's. Filling in a blank one is not a correction.
CREATE FUNCTION revoke_thread_links() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM customer_links WHERE company_id = NEW.company_id AND thread_id = NEW.id;
  WITH cancelled AS (
    UPDATE messages SET delivery_state = 'failed', failure_reason = 'contact_changed'
    WHERE company_id = NEW.company_id AND thread_id = NEW.id AND delivery_state = 'pending'
    RETURNING mail_id
  )
  DELETE FROM outgoing_mails WHERE id IN (SELECT mail_id FROM cancelled);
  RETURN NULL;
END $$;

CREATE TRIGGER revoke_links AFTER UPDATE OF email, phone ON threads FOR EACH ROW
WHEN (OLD.email <> coalesce(NEW.email, '') OR OLD.phone <> coalesce(NEW.phone, ''))
EXECUTE FUNCTION revoke_thread_links();

-- What the previous assignee had not read becomes unread for the next, so it is not overlooked.
CREATE FUNCTION copy_unread_to_assignee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO unread_messages (company_id, thread_id, user_id, sequence, created_at)
  SELECT company_id, thread_id, NEW.assignee_id, sequence, created_at FROM unread_messages
  WHERE company_id = NEW.company_id AND thread_id = NEW.id AND user_id = OLD.assignee_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_unread_to_assignee AFTER UPDATE OF assignee_id ON leads FOR EACH ROW
WHEN (OLD.assignee_id <> NEW.assignee_id)
EXECUTE FUNCTION copy_unread_to_assignee();
