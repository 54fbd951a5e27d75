CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"password_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"enrolled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"password_version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tries" (
	"subject" text PRIMARY KEY NOT NULL,
	"failures" integer NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"last_try_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"cardholder_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_name" text NOT NULL,
	"cardholder_id" text NOT NULL,
	"password_hash" text NOT NULL,
	"password_version" integer NOT NULL,
	"name" text NOT NULL,
	"mobile_masked" text NOT NULL,
	"email_masked" text NOT NULL,
	"reminders_on" boolean NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_user_per_name" UNIQUE("user_name"),
	CONSTRAINT "one_user_per_cardholder" UNIQUE("cardholder_id")
);
--> statement-breakpoint
CREATE TABLE "card_accounts" (
	"account_id" text PRIMARY KEY NOT NULL,
	"cardholder_id" text NOT NULL,
	"version" integer NOT NULL,
	"summary" jsonb NOT NULL,
	"as_of" timestamp (3) with time zone NOT NULL,
	"sync_cursor" text,
	"sync_complete" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"cardholder_id" text,
	"payer" text NOT NULL,
	"binding" jsonb NOT NULL,
	"action" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer NOT NULL,
	"resends" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "commands" (
	"id" uuid PRIMARY KEY NOT NULL,
	"idempotency_key" text NOT NULL,
	"type" text NOT NULL,
	"reference" text NOT NULL,
	"cardholder_id" text NOT NULL,
	"account_id" text NOT NULL,
	"card_id" text NOT NULL,
	"last_four" text NOT NULL,
	"txn_id" text,
	"purchase" jsonb,
	"choices" jsonb NOT NULL,
	"charge" jsonb NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"bank_version" integer,
	"status" text NOT NULL,
	"rejection" jsonb,
	"promised_by" date,
	"timeline" jsonb,
	"next_read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"account_id" text NOT NULL,
	"business_date" date NOT NULL,
	"channel" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reminders_account_id_business_date_channel_pk" PRIMARY KEY("account_id","business_date","channel")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"event" text NOT NULL,
	"cardholder_id" text,
	"card_id" text,
	"reference" text,
	"address" text
);
--> statement-breakpoint
CREATE TABLE "budgets" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"cardholder_id" text NOT NULL,
	"account_id" text NOT NULL,
	"card_id" text NOT NULL,
	"last_four" text NOT NULL,
	"amount" bigint NOT NULL,
	"charge" jsonb NOT NULL,
	"method" text NOT NULL,
	"bank_code" text,
	"reference" text NOT NULL,
	"gateway_ref" text,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"credited_at" timestamp (3) with time zone,
	"next_enquiry_at" timestamp (3) with time zone,
	CONSTRAINT "one_payment_per_reference" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "statements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"cardholder_id" text NOT NULL,
	"card_id" text NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"file_name" text NOT NULL,
	"content" "bytea" NOT NULL,
	"generated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"account_id" text NOT NULL,
	"txn_id" text NOT NULL,
	"card_id" text NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"merchant" text NOT NULL,
	"merchant_key" text NOT NULL,
	"amount" bigint NOT NULL,
	"direction" text NOT NULL,
	"category" text NOT NULL,
	"statement_date" date,
	"cycle" text NOT NULL,
	"emi_converted" boolean NOT NULL,
	"convertible" boolean NOT NULL,
	"instalment" jsonb,
	CONSTRAINT "transactions_account_id_txn_id_pk" PRIMARY KEY("account_id","txn_id")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_by_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "card_accounts_by_holder" ON "card_accounts" USING btree ("cardholder_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_command_per_key" ON "commands" USING btree ("cardholder_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "one_plan_per_transaction" ON "commands" USING btree ("account_id","txn_id") WHERE type = 'emi' and status <> 'rejected';--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_dispute_per_transaction" ON "commands" USING btree ("account_id","txn_id") WHERE type = 'dispute' and status in ('submitted', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_replacement_per_account" ON "commands" USING btree ("account_id") WHERE type = 'replacement' and status in ('submitted', 'in_progress');--> statement-breakpoint
CREATE INDEX "commands_by_account" ON "commands" USING btree ("account_id","created_at");--> statement-breakpoint
CREATE INDEX "commands_unresolved" ON "commands" USING btree ("account_id") WHERE bank_version is null and status = 'submitted';--> statement-breakpoint
CREATE INDEX "commands_to_read_back" ON "commands" USING btree ("next_read_at") WHERE next_read_at is not null;--> statement-breakpoint
CREATE INDEX "reminders_by_age" ON "reminders" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "audit_by_holder" ON "audit_events" USING btree ("cardholder_id","at");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_payment_per_account" ON "payments" USING btree ("account_id") WHERE status in ('initiated', 'pending');--> statement-breakpoint
CREATE INDEX "payments_under_way" ON "payments" USING btree ("account_id",coalesce(credited_at, 'infinity')) WHERE status <> 'failed';--> statement-breakpoint
CREATE INDEX "payments_to_credit" ON "payments" USING btree ("settled_at") WHERE status = 'success' and credited_at is null;--> statement-breakpoint
CREATE INDEX "payments_to_enquire" ON "payments" USING btree ("next_enquiry_at") WHERE next_enquiry_at is not null;--> statement-breakpoint
CREATE INDEX "transactions_by_time" ON "transactions" USING btree ("account_id","posted_at","txn_id");--> statement-breakpoint
CREATE INDEX "transactions_by_cycle" ON "transactions" USING btree ("account_id","cycle","posted_at","txn_id");--> statement-breakpoint
CREATE INDEX "transactions_by_category" ON "transactions" USING btree ("account_id","category","posted_at","txn_id");--> statement-breakpoint
CREATE INDEX "transactions_convertible" ON "transactions" USING btree ("account_id","posted_at","txn_id") WHERE convertible;