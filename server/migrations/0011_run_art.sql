CREATE TYPE "public"."art_template" AS ENUM('minimal', 'bold', 'route', 'splits', 'elevation', 'bib', 'record', 'poster');--> statement-breakpoint
CREATE TABLE "run_art" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"template" "art_template" NOT NULL,
	"image_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "run_art" ADD CONSTRAINT "run_art_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_art" ADD CONSTRAINT "run_art_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "run_art_run_id_index" ON "run_art" USING btree ("run_id");--> statement-breakpoint
CREATE INDEX "run_art_user_id_index" ON "run_art" USING btree ("user_id");