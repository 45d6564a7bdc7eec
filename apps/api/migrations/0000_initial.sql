CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"symbol" text,
	"conversation_id" uuid,
	"detail" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "abandoned_runs" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"abandoned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conclusions" (
	"conversation_id" uuid PRIMARY KEY NOT NULL,
	"judgment" text NOT NULL,
	"summary" json NOT NULL,
	"reasons" json NOT NULL,
	"stances" json NOT NULL,
	"worded_condition" text
);
--> statement-breakpoint
CREATE TABLE "conditions" (
	"conversation_id" uuid NOT NULL,
	"id" text NOT NULL,
	"position" integer NOT NULL,
	"symbol" text NOT NULL,
	"metric" text NOT NULL,
	"direction" text NOT NULL,
	"threshold" double precision NOT NULL,
	"unit" text NOT NULL,
	"basis" text,
	"start_value" double precision NOT NULL,
	"end_date" date NOT NULL,
	"asset_impact" double precision,
	"state" text DEFAULT 'watching' NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"reading" jsonb,
	"checked_through" date,
	CONSTRAINT "conditions_conversation_id_id_pk" PRIMARY KEY("conversation_id","id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"failure" text,
	"symbol" text,
	"stock" json,
	"price" double precision,
	"quarter_end" date,
	"language" text NOT NULL,
	"prechat_id" uuid,
	"sheet" json NOT NULL,
	"context_snapshot" json NOT NULL,
	"summary" json,
	"input_tokens" integer DEFAULT 0 NOT NULL,
	"output_tokens" integer DEFAULT 0 NOT NULL,
	"withheld_sentences" integer DEFAULT 0 NOT NULL,
	"runner" text,
	"receipt_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"speaker" text NOT NULL,
	"round" integer NOT NULL,
	"section" text,
	"answers" text,
	"text" text NOT NULL,
	"citations" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_edits" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "applied_edits_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "kis_pace" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"next_slot_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kis_tokens" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"sealed_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "krx_days" (
	"date" date PRIMARY KEY NOT NULL,
	"open" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"symbol" text PRIMARY KEY NOT NULL,
	"listing" jsonb NOT NULL,
	"delisted" boolean NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "market_cache" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"fresh_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "us_statements" (
	"symbol" text PRIMARY KEY NOT NULL,
	"statements" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"subscription_id" text,
	"product_id" text,
	"granted_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entitlements_subscriptionId_unique" UNIQUE("subscription_id")
);
--> statement-breakpoint
CREATE TABLE "mission_progress" (
	"user_id" uuid NOT NULL,
	"mission_id" text NOT NULL,
	"date" date NOT NULL,
	"count" integer NOT NULL,
	"claimed" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "mission_progress_user_id_mission_id_date_pk" PRIMARY KEY("user_id","mission_id","date")
);
--> statement-breakpoint
CREATE TABLE "point_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"amount" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"period" text NOT NULL,
	"allowance" text NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "usage_counters_user_id_period_allowance_pk" PRIMARY KEY("user_id","period","allowance")
);
--> statement-breakpoint
CREATE TABLE "notice_snoozes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"version" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_version_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"words" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "broker_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"broker" text NOT NULL,
	"account_hash" text NOT NULL,
	"account_ending" text NOT NULL,
	"key_hash" text NOT NULL,
	"sealed_credentials" text NOT NULL,
	"domestic_only" boolean NOT NULL,
	"cash" jsonb NOT NULL,
	"last_sync_at" timestamp (3) with time zone NOT NULL,
	"fault" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broker_tokens" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_token" text,
	"expires_at" timestamp (3) with time zone,
	"leased_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cash_balances" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"krw" numeric NOT NULL,
	"usd" numeric NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_holdings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_holdings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"market" text NOT NULL,
	"name" text NOT NULL,
	"quantity" numeric NOT NULL,
	"avg_cost" numeric NOT NULL,
	"currency" text NOT NULL,
	"source" text NOT NULL,
	"broker_link_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"lot_changed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_proofs" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"verifier_hash" text NOT NULL,
	"sealed_person" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_tokens" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"sealed_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_visits" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"return_to" text NOT NULL,
	"verifier_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_up_marks" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "split_offers" (
	"holding_id" uuid PRIMARY KEY NOT NULL,
	"symbol" text NOT NULL,
	"quantity" numeric NOT NULL,
	"avg_cost" numeric NOT NULL,
	"date" date NOT NULL,
	"ratio" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "splits" (
	"symbol" text NOT NULL,
	"date" date NOT NULL,
	"ratio" double precision NOT NULL,
	"close_before" double precision NOT NULL,
	"old_until" timestamp (3) with time zone NOT NULL,
	"new_from" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "splits_symbol_date_pk" PRIMARY KEY("symbol","date"),
	CONSTRAINT "splits_symbol_ratio_closeBefore_unique" UNIQUE("symbol","ratio","close_before")
);
--> statement-breakpoint
CREATE TABLE "trusted_prices" (
	"symbol" text PRIMARY KEY NOT NULL,
	"price" double precision NOT NULL,
	"previous_close" double precision,
	"as_of" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL,
	"inspected_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text NOT NULL,
	"email" text,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"consented_at" timestamp (3) with time zone,
	"invite_code" text NOT NULL,
	"invited_by" uuid,
	"invite_rewarded_at" timestamp (3) with time zone,
	CONSTRAINT "users_authId_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"user_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "watch_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"alert_above" numeric,
	"alert_below" numeric,
	"above_reached" boolean DEFAULT false NOT NULL,
	"below_reached" boolean DEFAULT false NOT NULL,
	"judged_at" timestamp (3) with time zone,
	"levels_set_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "watch_items_user_id_symbol_pk" PRIMARY KEY("user_id","symbol")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abandoned_runs" ADD CONSTRAINT "abandoned_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conclusions" ADD CONSTRAINT "conclusions_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conditions" ADD CONSTRAINT "conditions_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_prechat_id_conversations_id_fk" FOREIGN KEY ("prechat_id") REFERENCES "public"."conversations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD CONSTRAINT "applied_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_progress" ADD CONSTRAINT "mission_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_entries" ADD CONSTRAINT "point_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_snoozes" ADD CONSTRAINT "notice_snoozes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broker_links" ADD CONSTRAINT "broker_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broker_tokens" ADD CONSTRAINT "broker_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_balances" ADD CONSTRAINT "cash_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_holdings" ADD CONSTRAINT "deleted_holdings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_broker_link_id_broker_links_id_fk" FOREIGN KEY ("broker_link_id") REFERENCES "public"."broker_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_tokens" ADD CONSTRAINT "provider_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "split_offers" ADD CONSTRAINT "split_offers_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_user_id_key_index" ON "alerts" USING btree ("user_id","key");--> statement-breakpoint
CREATE INDEX "alerts_user_id_created_at_id_index" ON "alerts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_conversation_id_index" ON "alerts" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "abandoned_runs_user_id_abandoned_at_index" ON "abandoned_runs" USING btree ("user_id","abandoned_at");--> statement-breakpoint
CREATE INDEX "conditions_open_by_symbol" ON "conditions" USING btree ("symbol") WHERE "conditions"."state" in ('watching', 'unchecked');--> statement-breakpoint
CREATE INDEX "conversations_user_id_created_at_id_index" ON "conversations" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "conversations_user_id_symbol_created_at_index" ON "conversations" USING btree ("user_id","symbol","created_at");--> statement-breakpoint
CREATE INDEX "conversations_prechat_id_index" ON "conversations" USING btree ("prechat_id");--> statement-breakpoint
CREATE UNIQUE INDEX "conversations_one_running" ON "conversations" USING btree ("user_id","kind") WHERE "conversations"."status" = 'running';--> statement-breakpoint
CREATE INDEX "messages_conversation_id_position_index" ON "messages" USING btree ("conversation_id","position");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_ends_at_index" ON "entitlements" USING btree ("user_id","ends_at");--> statement-breakpoint
CREATE INDEX "point_entries_user_id_created_at_id_index" ON "point_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "broker_links_user_id_account_hash_index" ON "broker_links" USING btree ("user_id","account_hash");--> statement-breakpoint
CREATE INDEX "broker_tokens_user_id_index" ON "broker_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "holdings_user_id_index" ON "holdings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "holdings_symbol_index" ON "holdings" USING btree ("symbol");--> statement-breakpoint
CREATE INDEX "holdings_broker_link_id_index" ON "holdings" USING btree ("broker_link_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_invited_by_index" ON "users" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "watch_items_symbol_index" ON "watch_items" USING btree ("symbol");