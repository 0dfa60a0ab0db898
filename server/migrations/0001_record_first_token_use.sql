ALTER TABLE "sessions" ADD COLUMN "first_used_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "rotated_at";