-- Unlogged: a counter lost in a crash only restarts its window.
CREATE UNLOGGED TABLE rate_limits (
  -- Hashed, because keys hold e-mail and IP addresses.
  key_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
