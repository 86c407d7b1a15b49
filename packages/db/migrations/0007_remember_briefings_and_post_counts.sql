CREATE TABLE "post_logs" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"log" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "automation_runs" ADD COLUMN "counts_from" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "automation_runs" ADD COLUMN "memo" jsonb;--> statement-breakpoint
ALTER TABLE "post_logs" ADD CONSTRAINT "post_logs_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;