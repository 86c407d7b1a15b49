CREATE TABLE "prepared_briefings" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone,
	"wording" jsonb
);
--> statement-breakpoint
ALTER TABLE "prepared_briefings" ADD CONSTRAINT "prepared_briefings_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;