CREATE TABLE "merchants" (
	"account_id" text PRIMARY KEY NOT NULL,
	"keys" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "totals" (
	"account_id" text NOT NULL,
	"cycle" text NOT NULL,
	"merchant" text,
	"spent" bigint NOT NULL,
	"purchases" integer NOT NULL,
	CONSTRAINT "one_total_per_merchant" UNIQUE NULLS NOT DISTINCT("account_id","cycle","merchant")
);
--> statement-breakpoint
ALTER TABLE "card_accounts" ADD COLUMN "totals_from" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "spent" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "totals_by_size" ON "totals" USING btree ("account_id","cycle","spent" DESC NULLS FIRST,"merchant") WHERE merchant is not null;--> statement-breakpoint
CREATE INDEX "transactions_by_merchant" ON "transactions" USING btree ("account_id","merchant_key","posted_at","txn_id");--> statement-breakpoint
CREATE INDEX "transactions_by_amount" ON "transactions" USING btree ("account_id","amount");