-- As for leads, so that a rare name among the samples does not pass for 1% of all rows.
ALTER TABLE customers ALTER search_text SET STATISTICS 400;
ALTER TABLE quotes ALTER search_text SET STATISTICS 400;
ALTER TABLE jobs ALTER search_text SET STATISTICS 400;
ALTER TABLE threads ALTER search_text SET STATISTICS 400;
ANALYZE customers, quotes, jobs, threads;
