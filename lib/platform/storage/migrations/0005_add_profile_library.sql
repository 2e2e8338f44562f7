ALTER TABLE `profiles` ADD `group_name` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `note` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `marked_as_me_at` text;--> statement-breakpoint
CREATE INDEX `profiles_by_name` ON `profiles` (lower("name"),`id`);--> statement-breakpoint
CREATE INDEX `profiles_by_birth_date` ON `profiles` (`birth_date`,`id`);--> statement-breakpoint
CREATE INDEX `profiles_by_creation` ON `profiles` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `profiles_by_me_mark` ON `profiles` (`marked_as_me_at`,`id`) WHERE marked_as_me_at is not null;