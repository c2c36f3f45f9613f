CREATE TABLE `cart_items` (
	`photo_id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`price_cents` integer NOT NULL,
	`currency` text NOT NULL
);
