CREATE TABLE appointments (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  lead_id uuid,
  job_id uuid,
  customer_id uuid,
  -- Shared by the appointments of one multi-day install.
  install_id uuid,
  type text NOT NULL CHECK (type IN ('inspection', 'estimate', 'install', 'repair', 'follow_up')),
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  assignee_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'en_route', 'on_site', 'completed', 'cancelled')),
  status_changed_at timestamptz(3),
  notes text NOT NULL DEFAULT '',
  version integer NOT NULL DEFAULT 1,
  -- Copies of the contact's details, maintained by copy_appointment_contact.
  contact_name text NOT NULL,
  address text NOT NULL,
  phone text,
  email text,
  lat double precision,
  lng double precision,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  -- Range queries rely on the upper bound to limit their index scan.
  CHECK (end_at > start_at AND end_at - start_at <= interval '12 hours'),
  CHECK (num_nonnulls(lead_id, job_id, customer_id) > 0),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, job_id) REFERENCES jobs DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON appointments (company_id, start_at, id);
CREATE INDEX ON appointments (company_id, assignee_id, start_at);
CREATE INDEX ON appointments (company_id, lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON appointments (company_id, job_id) WHERE job_id IS NOT NULL;
CREATE INDEX ON appointments (company_id, customer_id) WHERE customer_id IS NOT NULL;
CALL track_changes('appointments');

-- The most specific parent supplies the contact: the job, then the lead, then the customer.
CREATE FUNCTION copy_appointment_contact() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.job_id IS NOT NULL THEN
    SELECT j.lead_id, j.customer_id, c.name, c.phone, c.email, coalesce(nullif(j.address, ''), l.address), l.lat, l.lng
    INTO NEW.lead_id, NEW.customer_id, NEW.contact_name, NEW.phone, NEW.email, NEW.address, NEW.lat, NEW.lng
    FROM jobs j
    JOIN leads l ON (l.company_id, l.id) = (j.company_id, j.lead_id)
    JOIN customers c ON (c.company_id, c.id) = (j.company_id, j.customer_id)
    WHERE (j.company_id, j.id) = (NEW.company_id, NEW.job_id);
  ELSIF NEW.lead_id IS NOT NULL THEN
    SELECT customer_id, name, phone, email, address, lat, lng
    INTO NEW.customer_id, NEW.contact_name, NEW.phone, NEW.email, NEW.address, NEW.lat, NEW.lng
    FROM leads WHERE (company_id, id) = (NEW.company_id, NEW.lead_id);
  ELSE
    SELECT name, phone, email, address, lat, lng
    INTO NEW.contact_name, NEW.phone, NEW.email, NEW.address, NEW.lat, NEW.lng
    FROM customers WHERE (company_id, id) = (NEW.company_id, NEW.customer_id);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_contact BEFORE INSERT OR UPDATE OF lead_id, job_id, customer_id ON appointments
FOR EACH ROW EXECUTE FUNCTION copy_appointment_contact();

-- Rewrites the rows of table TG_ARGV[0] whose column TG_ARGV[1] references NEW,
-- which runs their own triggers and makes the change feed send them again.
CREATE FUNCTION touch_referencing_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('UPDATE %1$I SET %2$I = $2 WHERE company_id = $1 AND %2$I = $2', TG_ARGV[0], TG_ARGV[1])
  USING NEW.company_id, NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_appointments AFTER UPDATE ON leads FOR EACH ROW
WHEN ((OLD.customer_id, OLD.name, OLD.phone, OLD.email, OLD.address, OLD.lat, OLD.lng)
  IS DISTINCT FROM (NEW.customer_id, NEW.name, NEW.phone, NEW.email, NEW.address, NEW.lat, NEW.lng))
EXECUTE FUNCTION touch_referencing_rows('appointments', 'lead_id');

CREATE TRIGGER refresh_appointments AFTER UPDATE ON customers FOR EACH ROW
WHEN ((OLD.name, OLD.phone, OLD.email, OLD.address, OLD.lat, OLD.lng)
  IS DISTINCT FROM (NEW.name, NEW.phone, NEW.email, NEW.address, NEW.lat, NEW.lng))
EXECUTE FUNCTION touch_referencing_rows('appointments', 'customer_id');

CREATE TRIGGER refresh_appointments AFTER UPDATE ON jobs FOR EACH ROW
WHEN ((OLD.customer_id, OLD.address) IS DISTINCT FROM (NEW.customer_id, NEW.address))
EXECUTE FUNCTION touch_referencing_rows('appointments', 'job_id');
