-- Everyone who can have a thread, under that thread's id.
CREATE VIEW thread_contacts AS
SELECT company_id, id, id AS lead_id, customer_id, name, phone, email, address, search_text, created_at FROM leads
UNION ALL
SELECT company_id, id, NULL::uuid, id, name, phone, email, address, search_text, created_at FROM customers;

-- A row is created by the first message or link. Triggers keep its copy of the contact current.
CREATE TABLE threads (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  lead_id uuid,
  customer_id uuid,
  name text NOT NULL,
  phone text,
  email text,
  address text NOT NULL,
  last_message_at timestamptz(3),
  last_sequence integer NOT NULL DEFAULT 0,
  last_user_id uuid,
  preview text NOT NULL DEFAULT '',
  PRIMARY KEY (company_id, id),
  CHECK (id IS NOT DISTINCT FROM coalesce(lead_id, customer_id)),
  FOREIGN KEY (company_id, lead_id) REFERENCES leads DEFERRABLE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers DEFERRABLE
);
CREATE INDEX ON threads (company_id, last_message_at DESC, id DESC) WHERE last_message_at IS NOT NULL;
CREATE INDEX ON threads (company_id, lead_id) WHERE lead_id IS NOT NULL;
CREATE INDEX ON threads (company_id, customer_id) WHERE customer_id IS NOT NULL;
CALL track_changes('threads');

CREATE TABLE messages (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL,
  -- Counts from 1 within the thread, without gaps, so a device can tell what it lacks.
  sequence integer NOT NULL,
  sender text NOT NULL CHECK (sender IN ('user', 'customer')),
  user_id uuid,
  body text NOT NULL,
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  internal boolean NOT NULL DEFAULT false,
  -- A quote, invoice or other document: { kind, id, jobId?, label, amount, pagePath }.
  attachment jsonb,
  delivery_state text NOT NULL DEFAULT 'sent' CHECK (delivery_state IN ('pending', 'sent', 'failed')),
  failure_reason text,
  -- The latest outgoing_mails row, which is deleted after delivery. NULL when never mailed.
  mail_id uuid,
  -- Kept for a retry: { subject?, attachments? }.
  mail_options jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, thread_id, sequence),
  CHECK (NOT internal OR (sender = 'user' AND mail_id IS NULL)),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads DEFERRABLE,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) DEFERRABLE
);
CREATE INDEX ON messages (company_id, thread_id) WHERE delivery_state <> 'sent';
CREATE INDEX ON messages (user_id, thread_id) WHERE user_id IS NOT NULL;
CALL track_changes('messages');

CREATE TABLE unread_messages (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  thread_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sequence integer NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (company_id, thread_id, user_id, sequence),
  FOREIGN KEY (company_id, thread_id) REFERENCES threads ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON unread_messages (user_id, created_at DESC);

-- Revoking a link deletes its row. An expired link stays, so that it can offer a fresh one.
CREATE TABLE customer_links (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  thread_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, thread_id) REFERENCES threads ON DELETE CASCADE
);
CREATE INDEX ON customer_links (company_id, thread_id);
