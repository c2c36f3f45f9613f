CREATE TABLE `camera_baselines` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`event_id` text NOT NULL,
	`camera_id` text NOT NULL,
	`first_start_time` text NOT NULL,
	`start_time` text NOT NULL,
	`last_used_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `camera_baselines_camera_index` ON `camera_baselines` (`event_id`,`camera_id`);--> statement-breakpoint
CREATE TABLE `camera_frames` (
	`baseline_id` integer NOT NULL,
	`frame_key` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`baseline_id`, `frame_key`),
	FOREIGN KEY (`baseline_id`) REFERENCES `camera_baselines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tether_sessions` (
	`event_id` text PRIMARY KEY NOT NULL,
	`event_name` text NOT NULL,
	`link` text NOT NULL,
	`brand` text NOT NULL,
	`host` text,
	`resume_until_ms` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `uploads` ADD `confirmed_bytes` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `uploads` ADD `is_from_camera` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `uploads` ADD `is_only_copy` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `uploads` ADD `preset_id` text;--> statement-breakpoint
CREATE INDEX `uploads_event_order_index` ON `uploads` (`event_id`,`id`);