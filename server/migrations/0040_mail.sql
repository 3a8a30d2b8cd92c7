-- Holds mail until it is delivered or has failed for good.
CREATE TABLE outgoing_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid REFERENCES companies ON DELETE CASCADE,
  content jsonb NOT NULL,
  -- The background task that receives the delivery result: { name, payload }.
  result_task jsonb,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON outgoing_mails (company_id);
