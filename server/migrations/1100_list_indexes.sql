-- With assignee_id and source as trailing keys, those filters skip leads without reading their rows.
DROP INDEX leads_company_id_score_created_at_id_idx, leads_company_id_status_score_created_at_id_idx,
  leads_company_id_source_status_idx;
CREATE INDEX leads_by_score ON leads (company_id, score DESC, created_at DESC, id DESC, assignee_id, source);
CREATE INDEX leads_by_status ON leads (company_id, status, score DESC, created_at DESC, id DESC, assignee_id, source);
-- Most of an established company's leads are won or lost, and the default list skips them.
CREATE INDEX leads_open ON leads (company_id, score DESC, created_at DESC, id DESC, assignee_id, source)
  WHERE status IN ('new', 'contacted', 'scheduled', 'quoted');
