-- Every search reads a GIN index's whole pending list, which takes 3 ms at the default limit of 4 MB.
ALTER INDEX leads_company_id_search_text_idx SET (gin_pending_list_limit = 1024);
ALTER INDEX customers_company_id_search_text_idx SET (gin_pending_list_limit = 1024);
ALTER INDEX jobs_company_id_search_text_idx SET (gin_pending_list_limit = 1024);
ALTER INDEX jobs_company_id_crew_ids_idx SET (fastupdate = off);
