CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity_type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`rejection_code` text,
	PRIMARY KEY(`entity_type`, `id`)
);
--> statement-breakpoint
CREATE TABLE `records` (
	`entity_type` text NOT NULL,
	`id` text NOT NULL,
	`goal_id` text,
	`session_id` text,
	`date` text,
	`is_deleted` integer NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`entity_type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_by_goal` ON `records` (`entity_type`,`goal_id`);--> statement-breakpoint
CREATE INDEX `records_by_session` ON `records` (`entity_type`,`session_id`);--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`entity_type`,`date`);