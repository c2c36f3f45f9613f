CREATE TABLE `open_events` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`city` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `tether_sessions` ADD `ssid` text;--> statement-breakpoint
ALTER TABLE `tether_sessions` ADD `passphrase` text;