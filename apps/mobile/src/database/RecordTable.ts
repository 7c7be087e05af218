import { and, count, eq, gte, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { chunk } from '@/domain/collections';
import { records } from './schema';
import type { RecordFilter, StoredRecord } from './types';

/** Keeps a statement's parameter count far below SQLite's limit of 32,766. */
export const ROWS_PER_STATEMENT = 500;

/** SQL access to the records table. A goal's rows stay parsed in memory, because every rule reads them. */
export class RecordTable {
  private readonly rowsByGoal = new Map<string, Map<string, StoredRecord>>();

  constructor(private readonly orm: SqliteRemoteDatabase) {}

  /** Returns the stored rows among `ids`, tombstones included. */
  async findByIds(entityType: string, ids: readonly string[]): Promise<Map<string, StoredRecord>> {
    const rowsById = new Map<string, StoredRecord>();
    for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
      for (const row of await this.select(entityType, inArray(records.id, batch))) rowsById.set(row.id, row);
    }
    return rowsById;
  }

  async list(entityType: string, filter: RecordFilter): Promise<StoredRecord[]> {
    if (filter.goalId === undefined || filter.field) return this.select(entityType, buildCondition(filter));
    const rowsById = await this.loadGoalRows(entityType, filter.goalId);
    return [...rowsById.values()].filter((row) => matchesFilter(row, filter));
  }

  async count(entityType: string, filter: RecordFilter): Promise<number> {
    const [result] = await this.orm
      .select({ rowCount: count() })
      .from(records)
      .where(and(eq(records.entityType, entityType), buildCondition(filter)));
    return result?.rowCount ?? 0;
  }

  /** Stores `rows` exactly as given. A row's `goalId` must not change between versions. */
  async upsert(entityType: string, rows: readonly StoredRecord[]): Promise<void> {
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
      const values = batch.map((row) => ({
        entityType,
        id: row.id,
        goalId: toIndexValue(row.goalId),
        sessionId: toIndexValue(row.sessionId),
        date: toIndexValue(row.date),
        isDeleted: row.deletedAt !== null,
        body: JSON.stringify(row),
      }));
      await this.orm
        .insert(records)
        .values(values)
        .onConflictDoUpdate({
          target: [records.entityType, records.id],
          set: {
            goalId: sql`excluded.goal_id`,
            sessionId: sql`excluded.session_id`,
            date: sql`excluded.date`,
            isDeleted: sql`excluded.is_deleted`,
            body: sql`excluded.body`,
          },
        });
    }
    for (const row of rows) this.rowsByGoal.get(`${entityType}:${row.goalId}`)?.set(row.id, row);
  }

  /** Must follow a rollback, since the cache can hold rows that were never committed. */
  clearCache(): void {
    this.rowsByGoal.clear();
  }

  private async loadGoalRows(entityType: string, goalId: string): Promise<Map<string, StoredRecord>> {
    const cacheKey = `${entityType}:${goalId}`;
    let rowsById = this.rowsByGoal.get(cacheKey);
    if (!rowsById) {
      const rows = await this.select(entityType, eq(records.goalId, goalId));
      rowsById = new Map(rows.map((row) => [row.id, row]));
      this.rowsByGoal.set(cacheKey, rowsById);
    }
    return rowsById;
  }

  // SQLite joins the bodies into one JSON array: one string crosses the native boundary and is parsed once.
  private async select(entityType: string, condition: SQL | undefined): Promise<StoredRecord[]> {
    const [result] = await this.orm
      .select({ bodies: sql<string | null>`group_concat(${records.body})` })
      .from(records)
      .where(and(eq(records.entityType, entityType), condition));
    return JSON.parse(`[${result?.bodies ?? ''}]`) as StoredRecord[];
  }
}

/** In an entity type that only a newer app knows, an indexed field can hold a value that SQLite would refuse. */
function toIndexValue(value: unknown): string | null {
  return typeof value === 'string' ? value : null;
}

function buildFieldCondition({ path, value }: NonNullable<RecordFilter['field']>): SQL {
  const fieldValue = sql`json_extract(${records.body}, ${`$.${path}`})`;
  return value === undefined ? isNotNull(fieldValue) : eq(fieldValue, value);
}

function buildCondition({ goalId, sessionId, fromDate, toDate, field, includeDeleted }: RecordFilter): SQL | undefined {
  return and(
    goalId === undefined ? undefined : eq(records.goalId, goalId),
    sessionId === undefined ? undefined : eq(records.sessionId, sessionId),
    fromDate === undefined ? undefined : gte(records.date, fromDate),
    toDate === undefined ? undefined : lte(records.date, toDate),
    includeDeleted ? undefined : eq(records.isDeleted, false),
    field && buildFieldCondition(field),
  );
}

function matchesFilter(row: StoredRecord, { sessionId, fromDate, toDate, includeDeleted }: RecordFilter): boolean {
  if (row.deletedAt !== null && !includeDeleted) return false;
  if (sessionId !== undefined && row.sessionId !== sessionId) return false;
  if (fromDate !== undefined && !(row.date && row.date >= fromDate)) return false;
  return toDate === undefined || Boolean(row.date && row.date <= toDate);
}
