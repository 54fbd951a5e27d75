CREATE FUNCTION enqueue(job json) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job(job->>'name', job->'payload', job_key => job->>'key', priority => (job->>'priority')::int);
END
$$;
--> statement-breakpoint
CREATE FUNCTION record_event(happened json) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_events (at, event, cardholder_id, card_id, reference, address)
  VALUES ((happened->>'at')::timestamptz, happened->>'name', happened->>'cardholderId', happened->>'cardId', happened->>'reference', happened->>'address');
  PERFORM enqueue(job) FROM json_array_elements(happened->'jobs') job;
END
$$;
