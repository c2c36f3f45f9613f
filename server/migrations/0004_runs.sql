CREATE TYPE "public"."run_source" AS ENUM('free', 'workout');--> statement-breakpoint
CREATE TABLE "run_revisions" (
	"user_id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"revision" bigserial NOT NULL,
	CONSTRAINT "run_revisions_user_id_run_id_pk" PRIMARY KEY("user_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "run_tracks" (
	"run_id" uuid PRIMARY KEY NOT NULL,
	"points" jsonb NOT NULL,
	"pauses" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"source" "run_source" NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"local_date" date NOT NULL,
	"local_time" text NOT NULL,
	"distance_m" double precision NOT NULL,
	"duration_s" double precision NOT NULL,
	"elapsed_s" double precision NOT NULL,
	"elev_gain_m" double precision NOT NULL,
	"polylines" text[] NOT NULL,
	"split_tables" jsonb NOT NULL,
	"best_efforts_s" jsonb NOT NULL,
	"elevation_profile_m" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "run_revisions" ADD CONSTRAINT "run_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_tracks" ADD CONSTRAINT "run_tracks_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "run_revisions_user_id_revision_index" ON "run_revisions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "runs_user_id_local_date_index" ON "runs" USING btree ("user_id","local_date");