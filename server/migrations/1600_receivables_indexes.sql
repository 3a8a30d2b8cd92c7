-- With these columns, the receivables and the working set's ids come from the indexes, without a page for each job.
DROP INDEX jobs_unsettled, jobs_company_id_oldest_due_date_id_idx, invoices_company_id_due_date_idx;
CREATE INDEX jobs_unsettled ON jobs (company_id, created_at DESC, id DESC)
  INCLUDE (sold_by_id, crew_ids, lead_id, status, due_now, balance)
  WHERE status NOT IN ('completed', 'cancelled') OR balance <> 0;
CREATE INDEX jobs_due ON jobs (company_id, oldest_due_date, id) INCLUDE (sold_by_id, crew_ids) WHERE due_now > 0;
CREATE INDEX invoices_open ON invoices (company_id, due_date) INCLUDE (job_id, open_amount) WHERE open_amount > 0;
