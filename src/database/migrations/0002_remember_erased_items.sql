CREATE TABLE `erased_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL
);
