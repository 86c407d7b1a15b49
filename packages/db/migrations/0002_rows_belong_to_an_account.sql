ALTER TABLE "reports" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "automation_runs" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "tool_runs" ADD COLUMN "connection_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automation_runs" ADD CONSTRAINT "automation_runs_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_items" ADD CONSTRAINT "inbox_items_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tool_runs" ADD CONSTRAINT "tool_runs_connection_id_ig_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."ig_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_connection_id_index" ON "reports" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "automation_runs_connection_id_index" ON "automation_runs" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "chat_threads_connection_id_index" ON "chat_threads" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "inbox_items_connection_id_index" ON "inbox_items" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "tool_runs_connection_id_index" ON "tool_runs" USING btree ("connection_id");--> statement-breakpoint
-- 0.1.0 kept only when each account was first connected and last replaced. After switching back and forth those spans
-- overlap, and a row made then could be either account's. It gets none, so that no one account's purge takes it.
CREATE FUNCTION account_at(owner uuid, made timestamptz, handle text DEFAULT NULL) RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    (SELECT (array_agg(id))[1] FROM ig_connections
      WHERE user_id = owner AND profile->>'username' = handle HAVING count(*) = 1),
    (SELECT (array_agg(id))[1] FROM ig_connections
      WHERE user_id = owner AND made BETWEEN created_at AND coalesce(replaced_at, 'infinity') HAVING count(*) = 1))
$$;--> statement-breakpoint
UPDATE tool_runs SET connection_id = account_at(user_id, created_at, username);--> statement-breakpoint
UPDATE automation_runs SET connection_id = account_at(user_id, created_at, username);--> statement-breakpoint
UPDATE reports SET connection_id = account_at(user_id, created_at);--> statement-breakpoint
UPDATE inbox_items item
  SET connection_id = coalesce((SELECT connection_id FROM automation_runs WHERE id = item.run_id), account_at(user_id, created_at))
  WHERE occasion NOT LIKE 'runs-used-up:%';--> statement-breakpoint
-- A thread that was carried on after a switch becomes one thread for each account, and its latest part keeps the id.
CREATE TEMPORARY TABLE thread_parts AS
  SELECT thread_id, connection_id, updated_at, message_ids,
    CASE WHEN last = max(last) OVER thread THEN thread_id ELSE gen_random_uuid() END AS id,
    bool_or(connection_id IS NULL) OVER thread AS is_in_doubt
  FROM (
    SELECT thread_id, account_at(user_id, created_at) AS connection_id, max(position) AS last, max(created_at) AS updated_at,
      array_agg(id) AS message_ids
    FROM chat_messages GROUP BY 1, 2) part
  WINDOW thread AS (PARTITION BY thread_id);--> statement-breakpoint
DELETE FROM thread_parts WHERE is_in_doubt;--> statement-breakpoint
INSERT INTO chat_threads (id, user_id, title, updated_at)
  SELECT part.id, thread.user_id, thread.title, part.updated_at
  FROM thread_parts part JOIN chat_threads thread ON thread.id = part.thread_id
  WHERE part.id <> part.thread_id ORDER BY part.updated_at;--> statement-breakpoint
UPDATE chat_messages message SET thread_id = part.id
  FROM thread_parts part
  WHERE part.id <> part.thread_id AND message.thread_id = part.thread_id AND message.id = ANY (part.message_ids);--> statement-breakpoint
UPDATE chat_threads thread SET connection_id = part.connection_id FROM thread_parts part WHERE part.id = thread.id;--> statement-breakpoint
DROP TABLE thread_parts;--> statement-breakpoint
-- What a check saw of another account is dropped: the next check replaces it anyway.
UPDATE automations
  SET last_check = last_check || jsonb_build_object('connectionId', account_at(user_id, to_timestamp((last_check->>'at')::bigint / 1000.0)))
  WHERE last_check IS NOT NULL;--> statement-breakpoint
UPDATE automations SET last_check = NULL, watch = NULL
  WHERE last_check IS NOT NULL AND NOT EXISTS (
    SELECT FROM ig_connections WHERE id = (last_check->>'connectionId')::uuid AND is_current);--> statement-breakpoint
DROP FUNCTION account_at;
