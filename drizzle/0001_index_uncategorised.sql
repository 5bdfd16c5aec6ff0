DROP INDEX `transactions_category`;--> statement-breakpoint
UPDATE `transactions` SET `category_id` = 'e34bcbca-d1cb-4a82-8c86-855371a77cdc' WHERE `category_id` = (SELECT `id` FROM `categories` WHERE `key` = 'uncategorised');--> statement-breakpoint
UPDATE `category_rules` SET `category_id` = 'e34bcbca-d1cb-4a82-8c86-855371a77cdc' WHERE `category_id` = (SELECT `id` FROM `categories` WHERE `key` = 'uncategorised');--> statement-breakpoint
UPDATE `categories` SET `id` = 'e34bcbca-d1cb-4a82-8c86-855371a77cdc' WHERE `key` = 'uncategorised';--> statement-breakpoint
CREATE INDEX `transactions_uncategorised` ON `transactions` (`normalized_merchant`,`date`,`amount_minor`,`currency`,`excluded`,`category_source`) WHERE category_id = 'e34bcbca-d1cb-4a82-8c86-855371a77cdc';