CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"show_pnl_public" boolean DEFAULT false NOT NULL,
	"hidden_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"closet_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closet_refreshes" (
	"closet_id" uuid PRIMARY KEY NOT NULL,
	"run_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"status" text NOT NULL,
	"completed_count" integer NOT NULL,
	"total_count" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "research_states" (
	"piece_id" uuid PRIMARY KEY NOT NULL,
	"product_keys" text[] DEFAULT '{}' NOT NULL,
	"similar_listing_ids" uuid[] DEFAULT '{}' NOT NULL,
	"link_url_hash" text,
	"link_fetched_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" uuid PRIMARY KEY NOT NULL,
	"piece_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"status" text NOT NULL,
	"url" text NOT NULL,
	"url_hash" text NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_piece_link" boolean NOT NULL,
	"listing_id" uuid,
	"submitted" jsonb NOT NULL,
	"extracted" jsonb,
	"redirect_url" text,
	"is_best_offer" boolean NOT NULL,
	"extraction_error_code" text,
	"approval" jsonb,
	"rejection_reason" text,
	"revision" integer NOT NULL,
	"title" text NOT NULL,
	"price_cents" bigint,
	"currency" text NOT NULL,
	"price_usd_cents" bigint,
	"exchange_rate" jsonb,
	"price_type" text NOT NULL,
	"price_confirmed" boolean NOT NULL,
	"price_date" date,
	"match" text NOT NULL,
	"matched_product" jsonb,
	"match_reason" text,
	"size" text,
	"is_other_size" boolean NOT NULL,
	"condition" text
);
--> statement-breakpoint
CREATE TABLE "exchange_rates" (
	"currency" text NOT NULL,
	"rate_date" date NOT NULL,
	"usd_per_unit" numeric NOT NULL,
	CONSTRAINT "exchange_rates_currency_rate_date_pk" PRIMARY KEY("currency","rate_date")
);
--> statement-breakpoint
CREATE TABLE "piece_value_periods" (
	"closet_id" uuid NOT NULL,
	"piece_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"estimate_cents" bigint NOT NULL,
	"paid_cents" bigint,
	"is_paid_approximate" boolean NOT NULL,
	"confidence" text NOT NULL,
	"has_unconfirmed_price" boolean NOT NULL,
	CONSTRAINT "piece_value_periods_piece_id_closet_id_start_date_pk" PRIMARY KEY("piece_id","closet_id","start_date")
);
--> statement-breakpoint
CREATE TABLE "value_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"closet_id" uuid NOT NULL,
	"date" date NOT NULL,
	"total_estimate_cents" bigint,
	"total_paid_cents" bigint,
	"is_paid_approximate" boolean NOT NULL,
	"piece_count" integer NOT NULL,
	"valued_count" integer NOT NULL,
	"limited_count" integer NOT NULL,
	"unconfirmed_count" integer NOT NULL,
	CONSTRAINT "value_snapshots_closetId_date_unique" UNIQUE("closet_id","date")
);
--> statement-breakpoint
CREATE TABLE "indexed_images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid,
	"image_url" text,
	"photo_key" uuid,
	"owner_id" uuid,
	"signature" bit(256) NOT NULL,
	"whole_descriptor" "bytea" NOT NULL,
	"descriptor" "bytea" NOT NULL,
	"fingerprint" "bytea" NOT NULL,
	CONSTRAINT "indexed_images_listingId_unique" UNIQUE("listing_id"),
	CONSTRAINT "indexed_images_photoKey_unique" UNIQUE("photo_key"),
	CONSTRAINT "indexed_images_has_one_source" CHECK (("indexed_images"."listing_id" is null) = ("indexed_images"."owner_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "photo_analyses" (
	"photo_key" uuid PRIMARY KEY NOT NULL,
	"lease_expires_at" timestamp (3) with time zone NOT NULL,
	"analysis" jsonb
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"owner_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"batch_index" integer NOT NULL,
	"file_name" text NOT NULL,
	"content_hash" text NOT NULL,
	"piece_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "import_batches_owner_id_import_id_batch_index_pk" PRIMARY KEY("owner_id","import_id","batch_index")
);
--> statement-breakpoint
CREATE TABLE "catalog_versions" (
	"content_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"product_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"identity_hash" text NOT NULL,
	"site_id" uuid,
	"url" text NOT NULL,
	"url_hash" text,
	"title" text NOT NULL,
	"image_url" text,
	"price_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"price_type" text NOT NULL,
	"is_sale" boolean NOT NULL,
	"price_confirmed" boolean NOT NULL,
	"price_date" date,
	"sort_date" date NOT NULL,
	"size" text,
	"fit_size" text,
	"condition" text,
	"wear" text NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_identityHash_unique" UNIQUE("identity_hash")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identity_hash" text NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"brand_key" text,
	"model" text,
	"colorway" text,
	"style_code" text,
	"category" text NOT NULL,
	"colors" text[] NOT NULL,
	"features" jsonb NOT NULL,
	"search_keys" text[] NOT NULL,
	"catalog_text" text,
	"is_seeded" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_identityHash_unique" UNIQUE("identity_hash")
);
--> statement-breakpoint
CREATE TABLE "site_pages" (
	"url_hash" text PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"url" text NOT NULL,
	"title" text NOT NULL,
	"search_keys" text[] NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"next_fetch_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"origin" text NOT NULL,
	"sitemap_url" text,
	"robots_text" text NOT NULL,
	"next_fetch_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sites_origin_unique" UNIQUE("origin")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigserial NOT NULL,
	"action" text NOT NULL,
	"moderator_id" uuid,
	"target_user_id" uuid,
	"source_id" uuid,
	"source_revision" integer,
	"summary" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audit_entries_sequenceNumber_unique" UNIQUE("sequence_number")
);
--> statement-breakpoint
CREATE TABLE "queue_reminders" (
	"moderator_id" uuid PRIMARY KEY NOT NULL,
	"sent_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "piece_tombstones" (
	"owner_id" uuid NOT NULL,
	"piece_id" uuid NOT NULL,
	"change_counter" bigint NOT NULL,
	CONSTRAINT "piece_tombstones_owner_id_piece_id_pk" PRIMARY KEY("owner_id","piece_id")
);
--> statement-breakpoint
CREATE TABLE "pieces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"closet_id" uuid NOT NULL,
	"list" text NOT NULL,
	"status" text NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"model" text,
	"colorway" text,
	"style_code" text,
	"barcode" text,
	"serial_number" text,
	"category" text NOT NULL,
	"size" text,
	"condition" text NOT NULL,
	"purchase_price_cents" bigint,
	"currency" text NOT NULL,
	"purchase_date" date,
	"paid_usd" jsonb,
	"notes" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"source_url" text,
	"estimate" jsonb,
	"sale" jsonb,
	"saved_from_piece_id" uuid,
	"saved_photo_key" uuid,
	"search_words" text[] NOT NULL,
	"change_counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pieces_sold_has_sale" CHECK (("pieces"."list" = 'sold') = ("pieces"."sale" is not null))
);
--> statement-breakpoint
CREATE TABLE "share_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"target_id" uuid NOT NULL,
	"style" text NOT NULL,
	"background" text NOT NULL,
	"unit" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text DEFAULT 'collector' NOT NULL,
	"membership" text NOT NULL,
	"appearance" text DEFAULT 'system' NOT NULL,
	"time_zone" text NOT NULL,
	"change_counter" bigint DEFAULT 1 NOT NULL,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closets" ADD CONSTRAINT "closets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closet_refreshes" ADD CONSTRAINT "closet_refreshes_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "research_states" ADD CONSTRAINT "research_states_piece_id_pieces_id_fk" FOREIGN KEY ("piece_id") REFERENCES "public"."pieces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_piece_id_pieces_id_fk" FOREIGN KEY ("piece_id") REFERENCES "public"."pieces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "piece_value_periods" ADD CONSTRAINT "piece_value_periods_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "value_snapshots" ADD CONSTRAINT "value_snapshots_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indexed_images" ADD CONSTRAINT "indexed_images_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indexed_images" ADD CONSTRAINT "indexed_images_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indexed_images" ADD CONSTRAINT "indexed_images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_analyses" ADD CONSTRAINT "photo_analyses_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_pages" ADD CONSTRAINT "site_pages_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_reminders" ADD CONSTRAINT "queue_reminders_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "piece_tombstones" ADD CONSTRAINT "piece_tombstones_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pieces" ADD CONSTRAINT "pieces_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pieces" ADD CONSTRAINT "pieces_closet_id_closets_id_fk" FOREIGN KEY ("closet_id") REFERENCES "public"."closets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pieces" ADD CONSTRAINT "pieces_saved_from_piece_id_pieces_id_fk" FOREIGN KEY ("saved_from_piece_id") REFERENCES "public"."pieces"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_cards" ADD CONSTRAINT "share_cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "closets_owner_id_index" ON "closets" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "blocks_blocker_id_blocked_id_index" ON "blocks" USING btree ("blocker_id","blocked_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_closet_id_reporter_id_index" ON "reports" USING btree ("closet_id","reporter_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_closet_id_index" ON "reports" USING btree ("closet_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "research_states_product_keys_index" ON "research_states" USING gin ("product_keys");--> statement-breakpoint
CREATE INDEX "sources_piece_id_index" ON "sources" USING btree ("piece_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sources_piece_id_url_hash_index" ON "sources" USING btree ("piece_id","url_hash") WHERE "sources"."origin" = 'user';--> statement-breakpoint
CREATE INDEX "sources_listing_id_index" ON "sources" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "sources_created_at_index" ON "sources" USING btree ("created_at") WHERE "sources"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "piece_value_periods_closet_id_end_date_index" ON "piece_value_periods" USING btree ("closet_id","end_date");--> statement-breakpoint
CREATE INDEX "indexed_images_owner_id_index" ON "indexed_images" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "import_batches_owner_id_content_hash_index" ON "import_batches" USING btree ("owner_id","content_hash");--> statement-breakpoint
CREATE INDEX "listings_newest_index" ON "listings" USING btree ("product_id","is_sale","wear","sort_date","identity_hash");--> statement-breakpoint
CREATE INDEX "listings_newest_of_size_index" ON "listings" USING btree ("product_id","fit_size","wear","sort_date","identity_hash") WHERE "listings"."is_sale";--> statement-breakpoint
CREATE INDEX "listings_site_id_index" ON "listings" USING btree ("site_id") WHERE "listings"."site_id" is not null;--> statement-breakpoint
CREATE INDEX "products_search_keys_index" ON "products" USING gin ("search_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "products_catalog_index" ON "products" USING btree ("brand_key") WHERE "products"."catalog_text" is not null;--> statement-breakpoint
CREATE INDEX "site_pages_search_keys_index" ON "site_pages" USING gin ("search_keys");--> statement-breakpoint
CREATE INDEX "site_pages_site_id_index" ON "site_pages" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "photos_owner_id_index" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "audit_entries_source_id_index" ON "audit_entries" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "audit_entries_moderator_id_index" ON "audit_entries" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "audit_entries_target_user_id_index" ON "audit_entries" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "piece_tombstones_owner_id_change_counter_piece_id_index" ON "piece_tombstones" USING btree ("owner_id","change_counter","piece_id");--> statement-breakpoint
CREATE INDEX "pieces_owner_id_change_counter_id_index" ON "pieces" USING btree ("owner_id","change_counter","id");--> statement-breakpoint
CREATE INDEX "pieces_closet_id_created_at_id_index" ON "pieces" USING btree ("closet_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pieces_created_at_id_index" ON "pieces" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "pieces_photo_keys_index" ON "pieces" USING gin ("photo_keys");--> statement-breakpoint
CREATE INDEX "pieces_search_words_index" ON "pieces" USING gin (array_to_tsvector("search_words"));--> statement-breakpoint
CREATE UNIQUE INDEX "pieces_saved_from_piece_id_owner_id_index" ON "pieces" USING btree ("saved_from_piece_id","owner_id") WHERE "pieces"."saved_from_piece_id" is not null;--> statement-breakpoint
CREATE INDEX "share_cards_owner_id_index" ON "share_cards" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");