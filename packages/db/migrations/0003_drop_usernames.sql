ALTER TABLE "automation_runs" DROP COLUMN "username";--> statement-breakpoint
ALTER TABLE "tool_runs" DROP COLUMN "username";