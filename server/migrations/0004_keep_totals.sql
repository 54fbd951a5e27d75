CREATE FUNCTION keep_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added transactions[] := '{}';
  removed transactions[] := '{}';
BEGIN
  IF TG_OP <> 'DELETE' THEN added := array(SELECT new_rows::transactions FROM new_rows WHERE spent <> 0); END IF;
  IF TG_OP <> 'INSERT' THEN removed := array(SELECT old_rows::transactions FROM old_rows WHERE spent <> 0); END IF;
  IF cardinality(added) + cardinality(removed) = 0 THEN RETURN NULL; END IF;

  INSERT INTO totals
  SELECT account_id, counted_in, merchant, sum(sign * spent), sum(sign * (spent > 0)::int)
  FROM (SELECT 1 AS sign, * FROM unnest(added) UNION ALL SELECT -1, * FROM unnest(removed)) changed
    LEFT JOIN card_accounts USING (account_id),
    LATERAL (SELECT cycle UNION ALL SELECT 'all' WHERE cycle >= totals_from) cycles (counted_in)
  GROUP BY account_id, counted_in, ROLLUP (merchant)
  ON CONFLICT (account_id, cycle, merchant) DO UPDATE SET spent = totals.spent + excluded.spent, purchases = totals.purchases + excluded.purchases
    WHERE (excluded.spent, excluded.purchases) <> (0, 0);
  RETURN NULL;
END
$$;
--> statement-breakpoint
UPDATE transactions SET spent = CASE direction WHEN 'debit' THEN amount ELSE -amount END WHERE category IN ('retail', 'cash_withdrawal', 'jewellery');
--> statement-breakpoint
INSERT INTO totals
SELECT account_id, cycle, merchant, sum(spent), sum((spent > 0)::int) FROM transactions WHERE spent <> 0 GROUP BY account_id, cycle, ROLLUP (merchant);
--> statement-breakpoint
INSERT INTO merchants SELECT account_id, array_agg(DISTINCT merchant_key) FROM transactions GROUP BY account_id;
--> statement-breakpoint
CREATE TRIGGER totals_on_insert AFTER INSERT ON transactions REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION keep_totals();
--> statement-breakpoint
CREATE TRIGGER totals_on_update AFTER UPDATE ON transactions REFERENCING NEW TABLE AS new_rows OLD TABLE AS old_rows EXECUTE FUNCTION keep_totals();
--> statement-breakpoint
CREATE TRIGGER totals_on_delete AFTER DELETE ON transactions REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION keep_totals();
