-- This index is for the expiry task. With valid_until as its key, PostgreSQL also chose it for one
-- company's list of open quotes, and then read those of every company.
DROP INDEX quotes_valid_until_idx;
CREATE INDEX quotes_open ON quotes (company_id) INCLUDE (valid_until) WHERE status IN ('draft', 'sent');
