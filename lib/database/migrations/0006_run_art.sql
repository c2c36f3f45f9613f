CREATE TABLE `run_art` (
	`id` text PRIMARY KEY NOT NULL,
	`run_id` text,
	`template` text NOT NULL,
	`created_at` text NOT NULL,
	`is_synced` integer NOT NULL,
	`refusal_message` text,
	FOREIGN KEY (`run_id`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `run_art_run_index` ON `run_art` (`run_id`);