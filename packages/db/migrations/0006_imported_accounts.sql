CREATE TABLE "imported_accounts" (
	"connection_id" uuid PRIMARY KEY NOT NULL,
	"file" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ig_connections" ADD COLUMN "is_snapshot" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "imported_accounts" ADD CONSTRAINT "imported_accounts_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;