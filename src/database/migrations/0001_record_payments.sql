CREATE TABLE `corrupt_values` (
	`table_name` text NOT NULL,
	`row_id` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lost_items` (
	`id` text PRIMARY KEY NOT NULL,
	`snapshot` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `moved_items` (
	`item_id` text PRIMARY KEY NOT NULL,
	`move_id` text NOT NULL,
	`source_item_id` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `items` ADD `timestamps` text DEFAULT '{"initial":0,"byPath":{}}' NOT NULL;--> statement-breakpoint
ALTER TABLE `outbox` ADD `device_time` integer;--> statement-breakpoint
ALTER TABLE `sync_notices` ADD `item_id` text;--> statement-breakpoint
ALTER TABLE `sync_notices` ADD `lost_values` text;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `has_all_items` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `schema_key` text;