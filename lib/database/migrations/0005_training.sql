CREATE TABLE `weekly_goals` (
	`week_start` text PRIMARY KEY NOT NULL,
	`metric` text NOT NULL,
	`target` real,
	`is_synced` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workout_starts` (
	`id` text PRIMARY KEY NOT NULL,
	`local_date` text NOT NULL,
	`is_synced` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `recordings` ADD `workout` text;