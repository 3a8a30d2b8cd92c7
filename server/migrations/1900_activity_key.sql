-- Nothing finds an entry by its id, so the timeline's index serves as the key, and every write updates one index less.
DROP INDEX activities_company_id_entity_id_at_sequence_idx;
ALTER TABLE activities DROP CONSTRAINT activities_pkey, ADD PRIMARY KEY (company_id, entity_id, at, sequence);
