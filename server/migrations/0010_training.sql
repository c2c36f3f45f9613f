CREATE TYPE "public"."training_metric" AS ENUM('distance', 'runs');--> statement-breakpoint
CREATE TABLE "challenge_entries" (
	"month" text NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "challenge_entries_month_kind_user_id_pk" PRIMARY KEY("month","kind","user_id")
);
--> statement-breakpoint
CREATE TABLE "run_cells" (
	"user_id" uuid NOT NULL,
	"cell_id" bigint NOT NULL,
	"run_id" uuid NOT NULL,
	CONSTRAINT "run_cells_user_id_cell_id_run_id_pk" PRIMARY KEY("user_id","cell_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "territory_cells" (
	"user_id" uuid NOT NULL,
	"cell_id" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"area_m_2" double precision NOT NULL,
	"first_run_date" date NOT NULL,
	"last_run_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "territory_cells_user_id_cell_id_pk" PRIMARY KEY("user_id","cell_id")
);
--> statement-breakpoint
CREATE TABLE "weekly_goals" (
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"metric" "training_metric" NOT NULL,
	"target" double precision,
	CONSTRAINT "weekly_goals_user_id_week_start_pk" PRIMARY KEY("user_id","week_start")
);
--> statement-breakpoint
CREATE TABLE "workout_starts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"local_date" date NOT NULL,
	CONSTRAINT "workout_starts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "challenge_entries" ADD CONSTRAINT "challenge_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_cells" ADD CONSTRAINT "run_cells_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "run_cells" ADD CONSTRAINT "run_cells_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "territory_cells" ADD CONSTRAINT "territory_cells_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_goals" ADD CONSTRAINT "weekly_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_starts" ADD CONSTRAINT "workout_starts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "challenge_entries_user_id_index" ON "challenge_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "run_cells_run_id_index" ON "run_cells" USING btree ("run_id");