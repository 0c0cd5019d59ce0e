CREATE TABLE "job_worker_heartbeats" (
	"worker_id" text PRIMARY KEY NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "membership_receipts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"receipt" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "membership_receipts" ADD CONSTRAINT "membership_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;