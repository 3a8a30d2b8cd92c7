CREATE TABLE customers (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  phone text,
  email text,
  address text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  notes text NOT NULL DEFAULT '',
  search_text text NOT NULL,
  -- Byte order on normalized text, so that the device sorts exactly as the server pages.
  sort_name text COLLATE "C" GENERATED ALWAYS AS (left(search_text, 40)) STORED,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON customers (company_id, sort_name, id);
CREATE INDEX ON customers (company_id, created_at DESC);
CREATE INDEX ON customers (company_id, phone) WHERE phone IS NOT NULL;
CREATE INDEX ON customers (company_id, email) WHERE email IS NOT NULL;
CREATE INDEX ON customers USING gin (company_id, search_text gin_trgm_ops);
CALL track_changes('customers');

CREATE TABLE leads (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  customer_id uuid,
  name text NOT NULL,
  phone text,
  email text,
  address text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  source text NOT NULL CHECK (source IN ('website', 'manual', 'referral', 'phone')),
  roof_type text NOT NULL DEFAULT 'unknown',
  issue text NOT NULL DEFAULT '',
  urgency text NOT NULL DEFAULT 'planning' CHECK (urgency IN ('emergency', 'soon', 'planning')),
  storm_damage boolean NOT NULL DEFAULT false,
  insurance_claim boolean NOT NULL DEFAULT false,
  footprint_sqft integer,
  notes text NOT NULL DEFAULT '',
  score integer NOT NULL CHECK (score BETWEEN 0 AND 100),
  score_reasons text[] NOT NULL,
  has_age_penalty boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'new'
    CHECK (status IN ('new', 'contacted', 'scheduled', 'quoted', 'won', 'lost')),
  lost_reason text,
  status_before_lost text,
  -- When a person last decided the status. An older command from an offline device is refused.
  status_decided_at timestamptz,
  -- Website answers that match no field: [{ label, value }].
  other_answers jsonb NOT NULL DEFAULT '[]',
  repeated_at timestamptz,
  assignee_id uuid,
  -- Whose devices may still hold the lead. A NULL element means that it was once unassigned.
  previous_assignee_ids uuid[] NOT NULL DEFAULT '{}',
  first_contacted_at timestamptz,
  read_at timestamptz,
  search_text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE,
  FOREIGN KEY (company_id, assignee_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON leads (company_id, score DESC, created_at DESC, id DESC);
CREATE INDEX ON leads (company_id, status, score DESC, created_at DESC, id DESC);
CREATE INDEX ON leads (company_id, source, status);
CREATE INDEX ON leads (company_id, assignee_id, status);
CREATE INDEX ON leads (company_id, updated_at DESC) WHERE read_at IS NULL;
CREATE INDEX ON leads (company_id, phone) WHERE phone IS NOT NULL;
CREATE INDEX ON leads (company_id, email) WHERE email IS NOT NULL;
CREATE INDEX ON leads USING gin (company_id, search_text gin_trgm_ops);
CREATE INDEX ON leads (company_id, customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON leads (created_at) WHERE status = 'new' AND NOT has_age_penalty;
CALL track_changes('leads');

CREATE FUNCTION log_lead_access_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  previous_viewers uuid[] := CASE WHEN OLD.assignee_id IS NOT NULL THEN ARRAY[OLD.assignee_id] END;
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.assignee_id IS DISTINCT FROM NEW.assignee_id THEN
    INSERT INTO record_changes (company_id, table_name, record_id, kind, previous_user_ids)
    VALUES (NEW.company_id, 'leads', NEW.id, 'access', previous_viewers);
  END IF;
  -- A customer is visible to all members only while it has no lead.
  IF OLD.customer_id IS DISTINCT FROM NEW.customer_id THEN
    INSERT INTO record_changes (company_id, table_name, record_id, kind)
    SELECT coalesce(NEW.company_id, OLD.company_id), 'customers', customer_id, 'access'
    FROM unnest(ARRAY[OLD.customer_id, NEW.customer_id]) AS customer_id
    WHERE customer_id IS NOT NULL;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER log_access_change AFTER INSERT OR DELETE OR UPDATE OF assignee_id, customer_id ON leads
FOR EACH ROW EXECUTE FUNCTION log_lead_access_change();

CREATE FUNCTION record_previous_assignee() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.previous_assignee_ids := array_append(array_remove(OLD.previous_assignee_ids, OLD.assignee_id), OLD.assignee_id);
  RETURN NEW;
END $$;

CREATE TRIGGER record_previous_assignee BEFORE UPDATE OF assignee_id ON leads
FOR EACH ROW WHEN (OLD.assignee_id IS DISTINCT FROM NEW.assignee_id)
EXECUTE FUNCTION record_previous_assignee();

CREATE TABLE activities (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Orders entries that share an instant.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  actor_id uuid,
  kind text NOT NULL,
  summary text NOT NULL,
  details jsonb NOT NULL DEFAULT '[]',
  at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, actor_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON activities (company_id, entity_id, at DESC, sequence DESC);
