CREATE TABLE "chat_deltas" (
	"message_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "chat_deltas_message_id_index_pk" PRIMARY KEY("message_id","index")
);
--> statement-breakpoint
ALTER TABLE "chat_deltas" ADD CONSTRAINT "chat_deltas_message_id_chat_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."chat_messages"("id") ON DELETE cascade ON UPDATE no action;