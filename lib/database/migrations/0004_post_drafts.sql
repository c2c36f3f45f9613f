CREATE TABLE `post_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`image_keys` text NOT NULL,
	`run_id` text,
	`club_id` text
);
