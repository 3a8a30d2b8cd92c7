-- An index row holds at most 2,704 bytes. domain/search.js keeps new texts below that.
UPDATE leads SET search_text = left(search_text, 630) WHERE octet_length(search_text) > 2550;

-- With these columns, a search for a common term skips leads without reading their rows.
DROP INDEX leads_by_score;
CREATE INDEX leads_by_score ON leads (company_id, score DESC, created_at DESC, id DESC, assignee_id, source)
  INCLUDE (status, search_text);
