// Generated from migrations/*.sql by `npm run generate`. Do not edit.
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    "CREATE TABLE `local_values` (\n\t`key` text PRIMARY KEY NOT NULL,\n\t`value` text NOT NULL\n);",
    "CREATE TABLE `outbox` (\n\t`entity_type` text NOT NULL,\n\t`id` text NOT NULL,\n\t`updated_at` text NOT NULL,\n\t`rejection_code` text,\n\tPRIMARY KEY(`entity_type`, `id`)\n);",
    "CREATE TABLE `records` (\n\t`entity_type` text NOT NULL,\n\t`id` text NOT NULL,\n\t`goal_id` text,\n\t`session_id` text,\n\t`date` text,\n\t`is_deleted` integer NOT NULL,\n\t`body` text NOT NULL,\n\tPRIMARY KEY(`entity_type`, `id`)\n);",
    "CREATE INDEX `records_by_goal` ON `records` (`entity_type`,`goal_id`);",
    "CREATE INDEX `records_by_session` ON `records` (`entity_type`,`session_id`);",
    "CREATE INDEX `records_by_date` ON `records` (`entity_type`,`date`);"
  ]
];
