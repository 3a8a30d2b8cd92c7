-- Most of an established company's leads are won or lost, and the default list skips them.
CREATE INDEX leads_open ON leads (company_id, score DESC, created_at DESC, id DESC)
  WHERE status IN ('new', 'contacted', 'scheduled', 'quoted');
