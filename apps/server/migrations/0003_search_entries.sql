-- Every prefix of every word.
CREATE FUNCTION "list_word_prefixes"("words" text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array(
	SELECT left("word", "prefix_length")
	FROM unnest("words") AS "word", generate_series(1, length("word")) AS "prefix_length"
);--> statement-breakpoint
-- For every two words, the first three characters of both: {black,white} gives {"bla whi"}.
CREATE FUNCTION "list_prefix_pairs"("words" text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array(
	WITH "prefixes" AS (
		SELECT DISTINCT left("word", 3) COLLATE "C" AS "prefix" FROM unnest("words") AS "word"
		WHERE length("word") >= 3
	)
	SELECT "first"."prefix" || ' ' || "second"."prefix"
	FROM "prefixes" AS "first" JOIN "prefixes" AS "second" ON "first"."prefix" < "second"."prefix"
);--> statement-breakpoint
CREATE TABLE "search_entries" (
	"piece_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"words" text[] NOT NULL
);
--> statement-breakpoint
INSERT INTO "search_entries" ("piece_id", "created_at", "words")
SELECT "id", "created_at", "search_words" FROM "pieces" ORDER BY "created_at", "id";--> statement-breakpoint
DROP INDEX "pieces_search_words_index";--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_piece_id_pieces_id_fk" FOREIGN KEY ("piece_id") REFERENCES "public"."pieces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_entries_created_at_piece_id_index" ON "search_entries" USING btree ("created_at","piece_id");--> statement-breakpoint
CREATE INDEX "search_entries_keys_index" ON "search_entries" USING gin ((list_word_prefixes("words") || list_prefix_pairs("words"))) WITH (gin_pending_list_limit=256);--> statement-breakpoint
ALTER TABLE "pieces" DROP COLUMN "search_words";--> statement-breakpoint
ANALYZE "search_entries";
