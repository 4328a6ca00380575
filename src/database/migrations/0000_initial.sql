CREATE TABLE `attachment_changes` (
	`key` text PRIMARY KEY NOT NULL,
	`name` text,
	`is_sent` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachment_uploads` (
	`key` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`name` text NOT NULL,
	`page_count` integer,
	`size_bytes` integer NOT NULL,
	`created_at` text NOT NULL,
	`state` text NOT NULL,
	`failure_code` text,
	`item_fields` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`snapshot` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_state` ON `items` (`state`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`item_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`changed_fields` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_item_id` ON `outbox` (`item_id`);--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`item_name` text,
	`code` text
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_synced_at` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `known_family_ids` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`key` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`event_date` text NOT NULL,
	`fire_at` integer NOT NULL,
	`sent` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `snoozes` (
	`item_id` text PRIMARY KEY NOT NULL,
	`subject` text NOT NULL,
	`event_date` text NOT NULL,
	`date` text NOT NULL
);
