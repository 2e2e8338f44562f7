CREATE TABLE `answers` (
	`id` text PRIMARY KEY NOT NULL,
	`ref_id` text NOT NULL,
	`title` text NOT NULL,
	`question` text NOT NULL,
	`text` text NOT NULL,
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
CREATE INDEX `answers_by_ref` ON `answers` (`ref_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `answers_by_creation` ON `answers` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `answers_by_sync_state` ON `answers` (`sync_state`,`owner_id`,`id`);--> statement-breakpoint
CREATE TABLE `life_events` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`text` text NOT NULL,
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
CREATE INDEX `life_events_by_profile` ON `life_events` (`profile_id`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `life_events_by_date` ON `life_events` (`date`,`id`);--> statement-breakpoint
CREATE INDEX `life_events_by_creation` ON `life_events` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `life_events_by_sync_state` ON `life_events` (`sync_state`,`owner_id`,`id`);