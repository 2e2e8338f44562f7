ALTER TABLE `profiles` ADD `birth_second` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `is_position_approximate` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `possible_offsets_sec` text;