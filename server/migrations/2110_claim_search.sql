-- Mirrors normalizeClaimNumber in domain/globalSearch.js.
ALTER TABLE insurance_claims ADD search_text text
  GENERATED ALWAYS AS (lower(regexp_replace(claim_number, '[^A-Za-z0-9]', '', 'g'))) STORED;
CREATE INDEX ON insurance_claims USING gin (company_id, search_text gin_trgm_ops) WITH (fastupdate = off);
