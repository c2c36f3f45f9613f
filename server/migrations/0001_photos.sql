CREATE TYPE "public"."bib_source" AS ENUM('read', 'typed');--> statement-breakpoint
CREATE TYPE "public"."photo_failure_reason" AS ENUM('truncated', 'notAnImage', 'heic', 'tooManyPixels', 'processingError');--> statement-breakpoint
CREATE TYPE "public"."photo_status" AS ENUM('uploading', 'processing', 'onSale', 'failed', 'duplicate');--> statement-breakpoint
CREATE TYPE "public"."review_status" AS ENUM('pending', 'upheld', 'dismissed');--> statement-breakpoint
CREATE TABLE "photo_bibs" (
	"event_id" uuid NOT NULL,
	"bib" text NOT NULL,
	"photo_id" uuid NOT NULL,
	"source" "bib_source" NOT NULL,
	CONSTRAINT "photo_bibs_event_id_bib_photo_id_pk" PRIMARY KEY("event_id","bib","photo_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"photographer_id" uuid NOT NULL,
	"filename" text NOT NULL,
	"status" "photo_status" NOT NULL,
	"failure_reason" "photo_failure_reason",
	"content_hash" text,
	"duplicate_of_photo_id" uuid,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"thumbhash" text DEFAULT '' NOT NULL,
	"taken_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"uploaded_at" timestamp (3) with time zone,
	"hidden_by_id" uuid,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "removal_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"photo_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" "review_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photo_bibs" ADD CONSTRAINT "photo_bibs_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_bibs" ADD CONSTRAINT "photo_bibs_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_photographer_id_users_id_fk" FOREIGN KEY ("photographer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_duplicate_of_photo_id_photos_id_fk" FOREIGN KEY ("duplicate_of_photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_hidden_by_id_users_id_fk" FOREIGN KEY ("hidden_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removal_requests" ADD CONSTRAINT "removal_requests_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removal_requests" ADD CONSTRAINT "removal_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photo_bibs_photo_id_index" ON "photo_bibs" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "photos_event_id_created_at_id_index" ON "photos" USING btree ("event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photos_photographer_id_index" ON "photos" USING btree ("photographer_id");--> statement-breakpoint
CREATE INDEX "photos_duplicate_of_photo_id_index" ON "photos" USING btree ("duplicate_of_photo_id") WHERE "photos"."duplicate_of_photo_id" is not null;--> statement-breakpoint
CREATE INDEX "photos_unfinished_upload_index" ON "photos" USING btree ("created_at") WHERE "photos"."status" = 'uploading';--> statement-breakpoint
CREATE UNIQUE INDEX "photos_first_copy_index" ON "photos" USING btree ("event_id","content_hash") WHERE "photos"."status" in ('processing', 'onSale') and "photos"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "removal_requests_requester_id_photo_id_index" ON "removal_requests" USING btree ("requester_id","photo_id");--> statement-breakpoint
CREATE INDEX "removal_requests_photo_id_index" ON "removal_requests" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "removal_requests_status_created_at_index" ON "removal_requests" USING btree ("status","created_at");