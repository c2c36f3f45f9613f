CREATE TABLE `best_efforts` (
	`run_id` text NOT NULL,
	`distance` text NOT NULL,
	`time_s` integer NOT NULL,
	`started_at` text NOT NULL,
	PRIMARY KEY(`run_id`, `distance`),
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `best_efforts_rank_index` ON `best_efforts` (`distance`,`time_s`,`started_at`);--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`time_zone` text NOT NULL,
	`local_date` text NOT NULL,
	`local_time` text NOT NULL,
	`is_autopause_enabled` integer NOT NULL,
	`started_at_ms` integer NOT NULL,
	`pauses` text NOT NULL,
	`paused_at_ms` integer,
	`finished_at_ms` integer
);
--> statement-breakpoint
CREATE TABLE `run_outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`run_id` text NOT NULL,
	`refusal_message` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `run_outbox_runId_unique` ON `run_outbox` (`run_id`);--> statement-breakpoint
CREATE TABLE `run_sync_cursors` (
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`source` text NOT NULL,
	`started_at` text NOT NULL,
	`time_zone` text NOT NULL,
	`local_date` text NOT NULL,
	`local_time` text NOT NULL,
	`distance_m` real NOT NULL,
	`duration_s` real NOT NULL,
	`elapsed_s` real NOT NULL,
	`elev_gain_m` real NOT NULL,
	`polylines` text NOT NULL,
	`split_tables` text NOT NULL,
	`best_efforts_s` text NOT NULL,
	`elevation_profile_m` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `runs_history_index` ON `runs` (`local_date`,`started_at`,`id`);--> statement-breakpoint
CREATE TABLE `track_points` (
	`recording_id` text NOT NULL,
	`t` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`alt_m` real,
	`acc_m` real,
	`speed_mps` real,
	PRIMARY KEY(`recording_id`, `t`),
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
