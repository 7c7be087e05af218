import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Every synced row. `body` is the whole row as JSON, so entity types that this version does not know are kept. */
export const records = sqliteTable(
  'records',
  {
    entityType: text('entity_type').notNull(),
    id: text('id').notNull(),
    goalId: text('goal_id'),
    sessionId: text('session_id'),
    date: text('date'),
    isDeleted: integer('is_deleted', { mode: 'boolean' }).notNull(),
    body: text('body').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entityType, table.id] }),
    index('records_by_goal').on(table.entityType, table.goalId),
    index('records_by_session').on(table.entityType, table.sessionId),
    index('records_by_date').on(table.entityType, table.date),
  ],
);

/** The rows whose local version the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    entityType: text('entity_type').notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
    /** The server's problem code, when it refused this version. */
    rejectionCode: text('rejection_code'),
  },
  (table) => [primaryKey({ columns: [table.entityType, table.id] })],
);

/** State that belongs to this phone alone and never syncs. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
