ALTER TABLE `messages` ADD `provider` text;--> statement-breakpoint
ALTER TABLE `messages` ADD `model` text;--> statement-breakpoint
ALTER TABLE `messages` ADD `is_reported` integer;--> statement-breakpoint
ALTER TABLE `messages` ADD `failure_reason` text;--> statement-breakpoint
ALTER TABLE `saved_items` ADD `incomplete_reason` text;