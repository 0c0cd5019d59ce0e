ALTER TABLE "closet_refreshes" ADD COLUMN "piece_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- A run in progress continues in the order in which it began.
UPDATE "closet_refreshes" SET "piece_ids" = array(
	SELECT "id" FROM "pieces"
	WHERE "closet_id" = "closet_refreshes"."closet_id" AND "list" <> 'sold'
	ORDER BY "created_at" DESC, "id" DESC
) WHERE "status" = 'running';--> statement-breakpoint
UPDATE "closet_refreshes" SET "total_count" = greatest(cardinality("piece_ids"), "completed_count")
WHERE "status" = 'running';
