CREATE TABLE mailed_codes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('password_reset', 'email_change', 'account_deletion', 'company_deletion')),
  -- The address that the code was sent to.
  email text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, purpose),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);

CREATE TABLE authenticators (
  company_id uuid NOT NULL,
  user_id uuid PRIMARY KEY,
  totp_secret text NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false,
  -- The TOTP time step of the last accepted code, which makes each code single-use.
  last_time_step integer NOT NULL DEFAULT 0,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);

CREATE TABLE recovery_codes (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  code_hash text NOT NULL,
  PRIMARY KEY (user_id, code_hash),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);

-- Outlives a purge and names nobody. A device that presents one of these tokens is told to erase its data.
CREATE TABLE purged_tokens (token_hash text PRIMARY KEY);
