-- A term's frequency is estimated from this many samples. With the default 100, a rare name that
-- is among them passes for 1% of all leads, and the search then reads the whole company in list order.
ALTER TABLE leads ALTER search_text SET STATISTICS 400;
