CREATE TABLE `charts` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`fingerprint` text NOT NULL,
	`computed_at` text NOT NULL,
	`result` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text,
	`title` text NOT NULL,
	`provider` text NOT NULL,
	`model` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`owner_id` text,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL,
	`rename_id` text
);
--> statement-breakpoint
CREATE INDEX `conversations_by_profile` ON `conversations` (`profile_id`);--> statement-breakpoint
CREATE INDEX `conversations_by_sync_state` ON `conversations` (`sync_state`,`owner_id`,`id`);--> statement-breakpoint
CREATE TABLE `dashas` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`periods` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `charts`(`profile_id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `id_aliases` (
	`owner_id` text NOT NULL,
	`remote_id` text NOT NULL,
	`local_id` text NOT NULL,
	PRIMARY KEY(`remote_id`, `owner_id`)
);
--> statement-breakpoint
CREATE INDEX `id_aliases_by_local_id` ON `id_aliases` (`local_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`attached_context` text,
	`truncated` integer NOT NULL,
	`created_at` text NOT NULL,
	`owner_id` text,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_conversation` ON `messages` (`conversation_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `messages_by_status` ON `messages` (`status`);--> statement-breakpoint
CREATE INDEX `messages_by_sync_state` ON `messages` (`sync_state`,`owner_id`,`id`,`status`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`birth_date` text NOT NULL,
	`birth_time` text,
	`time_certainty` text NOT NULL,
	`time_tolerance_min` integer,
	`place_label` text NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`time_zone_id` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`offset_override_sec` integer,
	`place_source` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`owner_id` text,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `profiles_by_sync_state` ON `profiles` (`sync_state`,`owner_id`,`id`);--> statement-breakpoint
CREATE TABLE `saved_items` (
	`id` text PRIMARY KEY NOT NULL,
	`source_type` text NOT NULL,
	`ref_id` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`saved_at` text NOT NULL,
	`owner_id` text,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `saved_items_by_ref` ON `saved_items` (`ref_id`);--> statement-breakpoint
CREATE INDEX `saved_items_by_date` ON `saved_items` (`saved_at`);--> statement-breakpoint
CREATE INDEX `saved_items_by_sync_state` ON `saved_items` (`sync_state`,`owner_id`,`id`);--> statement-breakpoint
CREATE TABLE `sync_accounts` (
	`owner_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `sync_conflicts` (
	`id` integer PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`resolution` text NOT NULL,
	`label` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_cursors` (
	`owner_id` text NOT NULL,
	`collection` text NOT NULL,
	`cursor` text NOT NULL,
	PRIMARY KEY(`owner_id`, `collection`)
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`owner_id` text NOT NULL,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL,
	PRIMARY KEY(`owner_id`, `kind`, `id`)
);
--> statement-breakpoint
CREATE INDEX `tombstones_by_sync_state` ON `tombstones` (`sync_state`,`owner_id`,`kind`,`id`);--> statement-breakpoint
CREATE TABLE `unreadable_records` (
	`owner_id` text NOT NULL,
	`collection` text NOT NULL,
	`record_key` text NOT NULL,
	`record` text NOT NULL,
	PRIMARY KEY(`owner_id`, `collection`, `record_key`)
);
