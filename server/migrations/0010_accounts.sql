CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Lets company-scoped queries and triggers treat this table like every other.
  company_id uuid GENERATED ALWAYS AS (id) STORED UNIQUE,
  name text NOT NULL,
  time_zone text NOT NULL,
  phone text,
  address text NOT NULL DEFAULT '',
  license_number text NOT NULL DEFAULT '',
  logo_file_id uuid,
  price_per_square_default numeric(12, 2) NOT NULL DEFAULT 400,
  waste_default_pct integer NOT NULL DEFAULT 10,
  tax_pct numeric(6, 3) NOT NULL DEFAULT 0,
  default_assignee_id uuid,
  intake_key_hash text UNIQUE,
  is_checklist_dismissed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  name text NOT NULL,
  email text,
  phone text,
  password_hash text,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  active boolean NOT NULL DEFAULT true,
  push_enabled boolean NOT NULL DEFAULT true,
  notify_lead_minutes integer NOT NULL DEFAULT 60,
  -- Incremented on a role change, which restarts the user's change feed.
  access_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  UNIQUE (company_id, id)
);
-- Someone who has left one company can use the same e-mail at the next.
CREATE UNIQUE INDEX ON users (email) WHERE active;
CREATE INDEX ON users (email);

CREATE FUNCTION increment_access_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.access_version := OLD.access_version + 1;
  RETURN NEW;
END $$;

CREATE TRIGGER increment_access_version BEFORE UPDATE ON users
FOR EACH ROW WHEN (OLD.role <> NEW.role) EXECUTE FUNCTION increment_access_version();

ALTER TABLE companies ADD FOREIGN KEY (id, default_assignee_id) REFERENCES users (company_id, id) DEFERRABLE;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  device_name text NOT NULL,
  -- A deactivated user's sessions are kept, so that their devices can be told to erase their data.
  is_revoked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON sessions (user_id);
