CREATE TABLE "presets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lut" "bytea" NOT NULL,
	"effects" jsonb NOT NULL,
	"ignored_settings" text[] NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
DROP INDEX "photos_photographer_id_index";--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "join_code" text;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "preset_id" uuid;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "is_styled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "presets" ADD CONSTRAINT "presets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "presets_owner_id_index" ON "presets" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_photographer_id_created_at_index" ON "photos" USING btree ("photographer_id","created_at");--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_join_code_unique" UNIQUE("join_code");