ALTER TABLE `conversations` ADD `recovery_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `conversations` ADD `source_id` text;--> statement-breakpoint
ALTER TABLE `conversations` ADD `is_partial` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `messages` ADD `recovery_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `messages` ADD `source_id` text;--> statement-breakpoint
ALTER TABLE `messages` ADD `is_partial` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `recovery_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `source_id` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `is_partial` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `saved_items` ADD `recovery_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `saved_items` ADD `source_id` text;--> statement-breakpoint
ALTER TABLE `saved_items` ADD `is_partial` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_conflicts` ADD `kind` text;--> statement-breakpoint
ALTER TABLE `sync_conflicts` ADD `replaced_label` text;--> statement-breakpoint
ALTER TABLE `tombstones` ADD `recovery_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Version 1 dropped the fields that it did not know, so every account record is pulled again.
UPDATE `sync_cursors` SET `cursor` = substr(`cursor`, 1, instr(`cursor`, '-')) || '0';--> statement-breakpoint
UPDATE `profiles` SET `is_partial` = true WHERE `owner_id` IS NOT NULL;--> statement-breakpoint
UPDATE `conversations` SET `is_partial` = true WHERE `owner_id` IS NOT NULL;--> statement-breakpoint
UPDATE `messages` SET `is_partial` = true WHERE `owner_id` IS NOT NULL;--> statement-breakpoint
UPDATE `saved_items` SET `is_partial` = true WHERE `owner_id` IS NOT NULL;--> statement-breakpoint
-- A record stored under an alias becomes a local one. The pull brings the account's version under
-- its own id, and sync then merges the two.
UPDATE `profiles` SET `source_id` = iif(`sync_state` = 'synced', `remote_id`, NULL),
  `sync_state` = 'local', `base_revision` = 0, `history` = '[]'
FROM `id_aliases` WHERE `local_id` = `id` AND `id_aliases`.`owner_id` = `profiles`.`owner_id`;--> statement-breakpoint
UPDATE `conversations` SET `source_id` = iif(`sync_state` = 'synced', `remote_id`, NULL),
  `sync_state` = 'local', `base_revision` = 0, `history` = '[]'
FROM `id_aliases` WHERE `local_id` = `id` AND `id_aliases`.`owner_id` = `conversations`.`owner_id`;--> statement-breakpoint
UPDATE `messages` SET `source_id` = iif(`sync_state` = 'synced', `remote_id`, NULL),
  `sync_state` = 'local', `base_revision` = 0, `history` = '[]'
FROM `id_aliases` WHERE `local_id` = `id` AND `id_aliases`.`owner_id` = `messages`.`owner_id`;--> statement-breakpoint
UPDATE `saved_items` SET `source_id` = iif(`sync_state` = 'synced', `remote_id`, NULL),
  `sync_state` = 'local', `base_revision` = 0, `history` = '[]'
FROM `id_aliases` WHERE `local_id` = `id` AND `id_aliases`.`owner_id` = `saved_items`.`owner_id`;--> statement-breakpoint
UPDATE `messages` SET `sync_state` = 'local' WHERE `sync_state` = 'pending'
  AND `conversation_id` IN (SELECT `id` FROM `conversations` WHERE `sync_state` = 'local');--> statement-breakpoint
UPDATE OR IGNORE `tombstones` SET `id` = `remote_id`
FROM `id_aliases` WHERE `local_id` = `id` AND `id_aliases`.`owner_id` = `tombstones`.`owner_id`;--> statement-breakpoint
DROP TABLE `id_aliases`;--> statement-breakpoint
UPDATE `sync_conflicts` SET `kind` = 'profile' WHERE `resolution` = 'keptBoth';--> statement-breakpoint
UPDATE `sync_conflicts` SET `resolution` = 'recovered' WHERE `resolution` = 'deletionUndone';
