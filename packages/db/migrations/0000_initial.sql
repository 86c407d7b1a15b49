CREATE TABLE "reports" (
	"user_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"position" bigserial NOT NULL,
	"source" text NOT NULL,
	"reason" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reports_user_id_digest_pk" PRIMARY KEY("user_id","digest")
);
--> statement-breakpoint
CREATE TABLE "model_usage" (
	"day" date PRIMARY KEY NOT NULL,
	"calls" integer DEFAULT 1 NOT NULL,
	"prompt_tokens" bigint DEFAULT 0 NOT NULL,
	"reply_tokens" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "automation_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"automation_id" uuid,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"occasion" text NOT NULL,
	"cause" text NOT NULL,
	"post_id" text,
	"status" text DEFAULT 'queued' NOT NULL,
	"problem" text,
	"summary" text,
	"output" json,
	"username" text,
	"advice" text,
	"counts_to_quota" boolean DEFAULT false NOT NULL,
	"quota_period" text,
	"quota_limit" integer,
	"due_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "automation_runs_automationId_occasion_unique" UNIQUE("automation_id","occasion")
);
--> statement-breakpoint
CREATE TABLE "automations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"trigger" jsonb NOT NULL,
	"threshold" integer,
	"delivery" text DEFAULT 'both' NOT NULL,
	"is_enabled" boolean DEFAULT true NOT NULL,
	"next_run_at" timestamp with time zone,
	"time_zone" text NOT NULL,
	"last_occurrence" jsonb,
	"watch" jsonb,
	"last_check" jsonb
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"source" text NOT NULL,
	"key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"is_active" boolean NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"will_renew" boolean NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"expires_at" timestamp with time zone,
	"check_at" timestamp with time zone,
	CONSTRAINT "purchases_source_key_pk" PRIMARY KEY("source","key")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"thread_id" uuid NOT NULL,
	"request_id" uuid,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"text" text NOT NULL,
	"result" json,
	"failure" text,
	"tokens" integer DEFAULT 0 NOT NULL,
	"next_delta" integer DEFAULT 0 NOT NULL,
	"attempt" integer DEFAULT 0 NOT NULL,
	"is_stopped" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chat_messages_userId_requestId_role_unique" UNIQUE("user_id","request_id","role")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text,
	"context" jsonb,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"occasion" text NOT NULL,
	"run_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"preview" text NOT NULL,
	"body" json NOT NULL,
	"is_listed" boolean DEFAULT true NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "inbox_items_userId_occasion_unique" UNIQUE("user_id","occasion")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_sessionId_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "daily_follows" (
	"connection_id" uuid NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"follows" integer NOT NULL,
	"unfollows" integer NOT NULL,
	CONSTRAINT "daily_follows_connection_id_ends_at_pk" PRIMARY KEY("connection_id","ends_at")
);
--> statement-breakpoint
CREATE TABLE "demographics" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"age_gender" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"cities" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"countries" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ig_connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"ig_user_id" text NOT NULL,
	"meta_ids" text[] NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	"profile" jsonb NOT NULL,
	"access_token_enc" text,
	"token_expires_at" timestamp with time zone,
	"has_insights_permission" boolean NOT NULL,
	"status" text NOT NULL,
	"problem" text,
	"created_at" timestamp with time zone NOT NULL,
	"connected_at" timestamp with time zone NOT NULL,
	"replaced_at" timestamp with time zone,
	"purge_at" timestamp with time zone,
	"data_version" integer DEFAULT 0 NOT NULL,
	"first_sync_stage" text DEFAULT 'posts',
	"last_sync_at" timestamp with time zone,
	"last_failure_at" timestamp with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"has_whole_history" boolean DEFAULT false NOT NULL,
	"history_pass" integer DEFAULT 0 NOT NULL,
	"history_cursor" jsonb,
	"refresh_due_at" timestamp with time zone NOT NULL,
	"reading_due_at" timestamp with time zone,
	"follows_due_at" timestamp with time zone,
	"history_due_at" timestamp with time zone,
	"demographics_due_at" timestamp with time zone,
	"paused_until" timestamp with time zone,
	"next_sync_at" timestamp with time zone GENERATED ALWAYS AS (case when status = 'active' then greatest(paused_until, least(refresh_due_at, reading_due_at, follows_due_at, history_due_at)) end) STORED,
	"lease_id" uuid,
	"lease_until" timestamp with time zone,
	CONSTRAINT "ig_connections_userId_igUserId_unique" UNIQUE("user_id","ig_user_id")
);
--> statement-breakpoint
CREATE TABLE "ig_consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phase" text NOT NULL,
	"state_hash" text,
	"code_hash" text,
	"return_url" text NOT NULL,
	"secret_enc" text,
	"choices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ig_consents_userId_unique" UNIQUE("user_id"),
	CONSTRAINT "ig_consents_stateHash_unique" UNIQUE("state_hash"),
	CONSTRAINT "ig_consents_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"connection_id" uuid NOT NULL,
	"id" text NOT NULL,
	"media_type" text NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"caption" text,
	"permalink" text NOT NULL,
	"thumbnail_url" text,
	"likes" bigint,
	"comments" bigint,
	"reach" bigint,
	"saves" bigint,
	"shares" bigint,
	"views" bigint,
	"day_one" jsonb,
	"predates_insights" boolean NOT NULL,
	"listed_in_pass" integer NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	CONSTRAINT "posts_connection_id_id_pk" PRIMARY KEY("connection_id","id")
);
--> statement-breakpoint
CREATE TABLE "profile_snapshots" (
	"connection_id" uuid NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"followers" integer NOT NULL,
	"follows" integer,
	"media_count" integer,
	"biography" text,
	CONSTRAINT "profile_snapshots_connection_id_taken_at_pk" PRIMARY KEY("connection_id","taken_at")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"user_id" uuid NOT NULL,
	"meter" text NOT NULL,
	"key" text NOT NULL,
	"period" text NOT NULL,
	"lease_until" timestamp with time zone,
	"lease_id" uuid,
	CONSTRAINT "ledger_user_id_meter_key_pk" PRIMARY KEY("user_id","meter","key")
);
--> statement-breakpoint
CREATE TABLE "custom_tools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"description" text NOT NULL,
	"instructions" text NOT NULL,
	"scopes" jsonb NOT NULL,
	"inputs" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "custom_tools_userId_nameKey_unique" UNIQUE("user_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "tool_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"tool_id" text,
	"tool_name" text NOT NULL,
	"username" text NOT NULL,
	"inputs" jsonb NOT NULL,
	"summary" text NOT NULL,
	"status" text NOT NULL,
	"result" json,
	"failure" text,
	"is_saved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tool_runs_userId_requestId_unique" UNIQUE("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"time_zone" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_renews_at" timestamp with time zone,
	"usage_period" text,
	"usage_period_ends_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_googleSub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automation_runs" ADD CONSTRAINT "automation_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automation_runs" ADD CONSTRAINT "automation_runs_automation_id_automations_id_fk" FOREIGN KEY ("automation_id") REFERENCES "public"."automations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automations" ADD CONSTRAINT "automations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_follows" ADD CONSTRAINT "daily_follows_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "demographics" ADD CONSTRAINT "demographics_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ig_connections" ADD CONSTRAINT "ig_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ig_consents" ADD CONSTRAINT "ig_consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_snapshots" ADD CONSTRAINT "profile_snapshots_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_tools" ADD CONSTRAINT "custom_tools_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tool_runs" ADD CONSTRAINT "tool_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "automation_runs_user_id_position_index" ON "automation_runs" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "automation_runs_user_id_kind_position_index" ON "automation_runs" USING btree ("user_id","kind","position");--> statement-breakpoint
CREATE INDEX "automation_runs_user_id_quota_period_index" ON "automation_runs" USING btree ("user_id","quota_period") WHERE quota_period is not null;--> statement-breakpoint
CREATE INDEX "automations_user_id_position_index" ON "automations" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "automations_next_run_at_index" ON "automations" USING btree ("next_run_at");--> statement-breakpoint
CREATE UNIQUE INDEX "automations_user_id_kind_index" ON "automations" USING btree ("user_id","kind") WHERE kind <> 'custom';--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_check_at_index" ON "purchases" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "chat_messages_thread_id_position_index" ON "chat_messages" USING btree ("thread_id","position");--> statement-breakpoint
CREATE INDEX "chat_messages_status_index" ON "chat_messages" USING btree ("status") WHERE "chat_messages"."status" = 'sending';--> statement-breakpoint
CREATE INDEX "chat_threads_user_id_position_index" ON "chat_threads" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "chat_threads_updated_at_index" ON "chat_threads" USING btree ("updated_at") WHERE "chat_threads"."title" is null;--> statement-breakpoint
CREATE INDEX "inbox_items_user_id_position_index" ON "inbox_items" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "inbox_items_unread" ON "inbox_items" USING btree ("user_id") WHERE is_listed and not is_read;--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ig_connections_user_id_index" ON "ig_connections" USING btree ("user_id") WHERE is_current;--> statement-breakpoint
CREATE INDEX "ig_connections_next_sync_at_index" ON "ig_connections" USING btree ("next_sync_at");--> statement-breakpoint
CREATE INDEX "ig_connections_purge_at_index" ON "ig_connections" USING btree ("purge_at");--> statement-breakpoint
CREATE INDEX "ig_connections_meta_ids_index" ON "ig_connections" USING gin ("meta_ids");--> statement-breakpoint
CREATE INDEX "posts_connection_id_posted_at_index" ON "posts" USING btree ("connection_id","posted_at");--> statement-breakpoint
CREATE INDEX "ledger_user_id_period_meter_lease_until_index" ON "ledger" USING btree ("user_id","period","meter","lease_until");--> statement-breakpoint
CREATE INDEX "tool_runs_user_id_position_index" ON "tool_runs" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "tool_runs_user_id_tool_id_position_index" ON "tool_runs" USING btree ("user_id","tool_id","position");--> statement-breakpoint
CREATE INDEX "tool_runs_saved" ON "tool_runs" USING btree ("user_id","position") WHERE "tool_runs"."is_saved";--> statement-breakpoint
CREATE INDEX "tool_runs_running" ON "tool_runs" USING btree ("user_id") WHERE "tool_runs"."status" = 'running';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");