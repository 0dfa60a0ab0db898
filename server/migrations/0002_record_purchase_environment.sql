ALTER TABLE "purchases" ADD COLUMN "environment" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "expires_at" timestamp with time zone;