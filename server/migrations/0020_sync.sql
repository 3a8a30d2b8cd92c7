-- The change feed's log. Triggers fill it, so no write path can bypass it.
CREATE TABLE record_changes (
  company_id uuid NOT NULL,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  table_name text NOT NULL,
  record_id uuid NOT NULL,
  -- 'access': the visibility of the record and of its dependents may have changed.
  kind text NOT NULL CHECK (kind IN ('saved', 'deleted', 'access')),
  -- For 'access': the members who could see the record before. NULL means all members.
  previous_user_ids uuid[],
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON record_changes (company_id, transaction_id);
CREATE INDEX ON record_changes (transaction_id);

CREATE FUNCTION log_record_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO record_changes (company_id, table_name, record_id, kind)
  SELECT company_id, TG_TABLE_NAME, id, TG_ARGV[0] FROM changed_rows;
  RETURN NULL;
END $$;

-- Call once for each table that backs a synced collection.
CREATE PROCEDURE track_changes(tracked_table regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER log_insert AFTER INSERT ON %1$s REFERENCING NEW TABLE AS changed_rows
       EXECUTE FUNCTION log_record_changes(''saved'');
     CREATE TRIGGER log_update AFTER UPDATE ON %1$s REFERENCING NEW TABLE AS changed_rows
       EXECUTE FUNCTION log_record_changes(''saved'');
     CREATE TRIGGER log_delete AFTER DELETE ON %1$s REFERENCING OLD TABLE AS changed_rows
       EXECUTE FUNCTION log_record_changes(''deleted'')',
    tracked_table
  );
END $$;

CALL track_changes('companies');
CALL track_changes('users');

CREATE TABLE idempotency_keys (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_line text NOT NULL,
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
