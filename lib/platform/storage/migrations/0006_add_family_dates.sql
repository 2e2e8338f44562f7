CREATE TABLE `anniversaries` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`occasion` text NOT NULL,
	`origin` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`owner_id` text,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL,
	`recovery_count` integer DEFAULT 0 NOT NULL,
	`source_id` text,
	`is_partial` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `anniversaries_by_sync_state` ON `anniversaries` (`sync_state`,`owner_id`,`id`);--> statement-breakpoint
CREATE TABLE `birthdays` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`created_at` text NOT NULL,
	`owner_id` text,
	`sync_state` text NOT NULL,
	`base_revision` integer DEFAULT 0 NOT NULL,
	`history` text DEFAULT '[]' NOT NULL,
	`mutation_id` text NOT NULL,
	`recovery_count` integer DEFAULT 0 NOT NULL,
	`source_id` text,
	`is_partial` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `birthdays_by_profile` ON `birthdays` (`profile_id`);--> statement-breakpoint
CREATE INDEX `birthdays_by_sync_state` ON `birthdays` (`sync_state`,`owner_id`,`id`);