CREATE TABLE `content_versions` (
	`name` text PRIMARY KEY NOT NULL,
	`version` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	`search_title` text NOT NULL,
	`search_keys` text NOT NULL,
	`search_tier` integer NOT NULL,
	`search_rank` integer NOT NULL,
	`name` text NOT NULL,
	`title` text NOT NULL,
	`qualifier` text NOT NULL,
	`food_group` text NOT NULL,
	`category` text NOT NULL,
	`zone_class` text NOT NULL,
	`is_paleo` integer NOT NULL,
	`paleo_reason` text,
	`zone_reason` text,
	`is_cooked` integer NOT NULL,
	`protein_per_100g` real NOT NULL,
	`carb_per_100g` real NOT NULL,
	`fat_per_100g` real NOT NULL,
	`unit_grams` text NOT NULL,
	`piece_label` text,
	`source` text NOT NULL,
	`external_id` text,
	`favorite` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `foods_external_id_unique` ON `foods` (`external_id`);--> statement-breakpoint
CREATE INDEX `foods_search_tier_index` ON `foods` (`search_tier`);--> statement-breakpoint
CREATE TABLE `search_dictionary` (
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`food_id` text NOT NULL,
	`food_snapshot` text NOT NULL,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`grams` real NOT NULL,
	`blocks` real NOT NULL,
	`meal_id` text,
	`meal_name` text,
	`meal_time_minutes` integer,
	`is_from_plan` integer NOT NULL,
	`sort_key` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `log_entries_date` ON `log_entries` (`date`);--> statement-breakpoint
CREATE INDEX `log_entries_sort_key` ON `log_entries` (`sort_key`);--> statement-breakpoint
CREATE TABLE `meal_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`meal_id` text NOT NULL,
	`meal_name` text NOT NULL,
	`meal_time_minutes` integer NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `meal_notes_date_meal` ON `meal_notes` (`date`,`meal_id`);--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`time_minutes` integer NOT NULL,
	`blocks` real NOT NULL,
	`notes` text NOT NULL,
	`reminder_on` integer NOT NULL,
	`notification_id` text,
	`notification_key` text,
	`sort_key` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `planned_foods` (
	`meal_id` text NOT NULL,
	`food_id` text NOT NULL,
	`blocks` real NOT NULL,
	`sort_key` integer NOT NULL,
	PRIMARY KEY(`meal_id`, `food_id`),
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `allotments` (
	`start_date` text PRIMARY KEY NOT NULL,
	`blocks` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`sex` text,
	`weight_kg` real,
	`body_fat_pct` real,
	`activity_factor` real,
	`unit_system` text DEFAULT 'metric' NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shopping_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`qualifier` text NOT NULL,
	`food_id` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`piece_label` text,
	`is_cooked` integer NOT NULL,
	`checked` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weight_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`weight_kg` real NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `weight_entries_date_unique` ON `weight_entries` (`date`);--> statement-breakpoint
CREATE TABLE `workout_results` (
	`id` text PRIMARY KEY NOT NULL,
	`workout_id` text NOT NULL,
	`date` text NOT NULL,
	`score` text NOT NULL,
	`score_rank` real NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`workout_id`) REFERENCES `workouts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `workout_results_rank` ON `workout_results` (`workout_id`,`score_rank`,`date`);--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`group_name` text NOT NULL,
	`score_type` text NOT NULL,
	`format` text NOT NULL,
	`movements` text NOT NULL,
	`is_built_in` integer NOT NULL,
	`sort_key` integer NOT NULL
);
