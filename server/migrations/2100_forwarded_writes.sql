ALTER TABLE jobs
  -- Whose devices may still hold the job.
  ADD previous_crew_ids uuid[] NOT NULL DEFAULT '{}',
  -- Payments and signed change orders from previous crew members, until the job's staff decide on them.
  ADD held_entries jsonb NOT NULL DEFAULT '[]';

CREATE FUNCTION record_previous_crew() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.previous_crew_ids := ARRAY(SELECT DISTINCT unnest(OLD.previous_crew_ids || OLD.crew_ids));
  RETURN NEW;
END $$;

CREATE TRIGGER record_previous_crew BEFORE UPDATE OF crew_ids ON jobs
FOR EACH ROW WHEN (OLD.crew_ids <> NEW.crew_ids) EXECUTE FUNCTION record_previous_crew();
