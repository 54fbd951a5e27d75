DROP FUNCTION record_event, enqueue;
--> statement-breakpoint
CREATE FUNCTION enqueue_all(jobs json) RETURNS void LANGUAGE plpgsql STRICT AS $$
BEGIN
  PERFORM graphile_worker.add_jobs(array(SELECT spec FROM json_populate_recordset(NULL::graphile_worker.job_spec, jobs) spec));
END
$$;
--> statement-breakpoint
CREATE FUNCTION record_events(events json) RETURNS void LANGUAGE plpgsql STRICT AS $$
DECLARE
  jobs json;
BEGIN
  WITH happened AS (
    SELECT * FROM json_to_recordset(events) AS (at timestamptz, name text, "cardholderId" text, "cardId" text, reference text, address text, jobs json)
  ), audited AS (
    INSERT INTO audit_events (at, event, cardholder_id, card_id, reference, address) SELECT at, name, "cardholderId", "cardId", reference, address FROM happened
  )
  SELECT json_agg(job) INTO jobs FROM happened, json_array_elements(happened.jobs) job;
  PERFORM enqueue_all(jobs);
END
$$;
