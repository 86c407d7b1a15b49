CREATE TABLE "post_comments" (
	"connection_id" uuid NOT NULL,
	"post_id" text NOT NULL,
	"id" text NOT NULL,
	"text" text NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"likes" bigint,
	"is_answered" boolean NOT NULL,
	CONSTRAINT "post_comments_connection_id_post_id_id_pk" PRIMARY KEY("connection_id","post_id","id")
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"connection_id" uuid NOT NULL,
	"id" text NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	"caption" text,
	"reach" bigint,
	"views" bigint,
	"replies" bigint,
	"shares" bigint,
	"follows" bigint,
	"profile_visits" bigint,
	"link_taps" bigint,
	CONSTRAINT "stories_connection_id_id_pk" PRIMARY KEY("connection_id","id")
);
--> statement-breakpoint
ALTER TABLE "ig_connections" drop column "next_sync_at";--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "avatar_url" text;--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "doubted_followers" jsonb;--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "reach_splits" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "extra_outcomes" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "extras_due_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "watch_seconds" double precision;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "skip_rate" double precision;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "follows" bigint;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "profile_visits" bigint;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "bio_link_taps" bigint;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "attention_read_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "comments_read_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "comments_when_read" bigint;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "is_off_grid" boolean;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "trial_correction" boolean;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "is_collab" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "labels" jsonb;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "label_corrections" jsonb;--> statement-breakpoint
ALTER TABLE "post_comments" ADD CONSTRAINT "post_comments_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stories" ADD CONSTRAINT "stories_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "next_sync_at" timestamp with time zone GENERATED ALWAYS AS (case when status = 'active' then greatest(paused_until, least(refresh_due_at, reading_due_at, follows_due_at, history_due_at, extras_due_at)) end) STORED;--> statement-breakpoint
CREATE INDEX "ig_connections_next_sync_at_index" ON "ig_connections" USING btree ("next_sync_at");--> statement-breakpoint
-- Weekly syncs had overwritten these with the tiny false figures that Instagram gives for old posts.
UPDATE "posts" SET "reach" = NULL, "saves" = NULL, "shares" = NULL, "views" = NULL FROM "ig_connections" c
WHERE c."id" = "connection_id" AND "posted_at" < c."last_sync_at" - interval '700 days';
