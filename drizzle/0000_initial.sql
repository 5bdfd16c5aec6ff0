CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`key` text,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`is_system` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_key_unique` ON `categories` (`key`);--> statement-breakpoint
CREATE TABLE `category_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`pattern` text NOT NULL,
	`category_id` text NOT NULL,
	`hits` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `category_rules_pattern_unique` ON `category_rules` (`pattern`);--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`source` text NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` text NOT NULL,
	`rows_total` integer NOT NULL,
	`rows_added` integer NOT NULL,
	`rows_duplicate` integer NOT NULL,
	`rows_error` integer NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `mapping_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`header_signature` text NOT NULL,
	`mapping` text NOT NULL,
	`last_used_at` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `mapping_profiles_layout` ON `mapping_profiles` (`header_signature`,`account_id`);--> statement-breakpoint
CREATE TABLE `recurring_series` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`normalized_merchant` text NOT NULL,
	`cadence` text NOT NULL,
	`typical_amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`last_date` text NOT NULL,
	`next_expected` text NOT NULL,
	`status` text NOT NULL,
	`is_subscription` integer NOT NULL,
	`price_change_date` text,
	`price_change_minor` integer DEFAULT 0 NOT NULL,
	`is_unseen` integer DEFAULT false NOT NULL,
	`has_unseen_price_rise` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recurring_series_merchant` ON `recurring_series` (`account_id`,`normalized_merchant`);--> statement-breakpoint
CREATE TABLE `series_decisions` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`normalized_merchant` text NOT NULL,
	`cadence` text NOT NULL,
	`currency` text NOT NULL,
	`charge_date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`status` text NOT NULL,
	`is_subscription` integer,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `exchange_rates` (
	`currency` text PRIMARY KEY NOT NULL,
	`rate_per_base` real NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`base_currency` text NOT NULL,
	`theme` text NOT NULL,
	`onboarded` integer NOT NULL,
	`normalizer_version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`date` text NOT NULL,
	`description` text NOT NULL,
	`normalized_merchant` text NOT NULL,
	`merchant_name` text NOT NULL,
	`search_index_text` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`category_id` text NOT NULL,
	`category_source` text NOT NULL,
	`excluded` integer DEFAULT false NOT NULL,
	`note` text,
	`fingerprint` text NOT NULL,
	`recurring_series_id` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`batch_id`) REFERENCES `import_batches`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recurring_series_id`) REFERENCES `recurring_series`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_fingerprint` ON `transactions` (`account_id`,`date`,`fingerprint`);--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`,`amount_minor`,`currency`,`excluded`);--> statement-breakpoint
CREATE INDEX `transactions_merchant` ON `transactions` (`normalized_merchant`,`date`,`amount_minor`,`currency`,`excluded`,`account_id`);--> statement-breakpoint
CREATE INDEX `transactions_category` ON `transactions` (`category_id`,`date`,`amount_minor`,`currency`,`excluded`,`category_source`,`normalized_merchant`);--> statement-breakpoint
CREATE INDEX `transactions_batch` ON `transactions` (`batch_id`,`date`);--> statement-breakpoint
CREATE INDEX `transactions_currency` ON `transactions` (`currency`);--> statement-breakpoint
CREATE INDEX `transactions_series` ON `transactions` (`recurring_series_id`,`date`) WHERE recurring_series_id is not null;--> statement-breakpoint
CREATE INDEX `transactions_manual_category` ON `transactions` (`normalized_merchant`,`category_id`) WHERE category_source = 'manual';--> statement-breakpoint
CREATE TABLE `transfer_pairs` (
	`outgoing_id` text NOT NULL,
	`incoming_id` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`outgoing_id`, `incoming_id`),
	FOREIGN KEY (`outgoing_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`incoming_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `transfer_pairs_incoming` ON `transfer_pairs` (`incoming_id`);