CREATE TABLE `uploads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`event_id` text NOT NULL,
	`filename` text NOT NULL,
	`file_key` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sent_bytes` integer DEFAULT 0 NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`photo_id` text,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer DEFAULT 0 NOT NULL,
	`failure_message` text,
	`is_retryable` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `uploads_status_index` ON `uploads` (`status`,`id`);--> statement-breakpoint
CREATE INDEX `uploads_event_index` ON `uploads` (`event_id`,`status`);