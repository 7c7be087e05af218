import { eq, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import isEqual from 'fast-deep-equal';
import { FIELD_NAMES_BY_ENTITY_TYPE } from '@/api/entityFields.gen';
import { chunk } from '@/domain/collections';
import { ROWS_PER_STATEMENT, type RecordTable } from './RecordTable';
import { localValues, outbox } from './schema';
import type { EntityRecord, EntityType, RecordFilter, StoredRecord, Transaction, Unsaved } from './types';

export interface RecordStoreOptions {
  orm: SqliteRemoteDatabase;
  table: RecordTable;
  deviceId: string;
  getNow: () => Date;
}

/** One unit of reads and writes, which remembers what it changed. */
export class RecordStore implements Transaction {
  readonly changedEntityTypes = new Set<string>();
  readonly changedLocalKeys = new Set<string>();

  constructor(private readonly options: RecordStoreOptions) {}

  async getRecord<Type extends EntityType>(entityType: Type, id: string): Promise<EntityRecord<Type> | null> {
    const row = (await this.options.table.findByIds(entityType, [id])).get(id);
    return row?.deletedAt === null ? (row as EntityRecord<Type>) : null;
  }

  async listRecords<Type extends EntityType>(
    entityType: Type,
    filter: RecordFilter = {},
  ): Promise<EntityRecord<Type>[]> {
    return (await this.options.table.list(entityType, filter)) as EntityRecord<Type>[];
  }

  countRecords(entityType: EntityType, filter: RecordFilter = {}): Promise<number> {
    return this.options.table.count(entityType, filter);
  }

  async saveRecord<Type extends EntityType>(
    entityType: Type,
    fields: Unsaved<EntityRecord<Type>>,
  ): Promise<EntityRecord<Type>> {
    const [row] = await this.saveRecords(entityType, [fields]);
    return row as EntityRecord<Type>;
  }

  async saveRecords<Type extends EntityType>(
    entityType: Type,
    fieldsList: readonly Unsaved<EntityRecord<Type>>[],
  ): Promise<EntityRecord<Type>[]> {
    // The JSON round trip gives the row the form that a later read returns, without undefined properties.
    const drafts = JSON.parse(JSON.stringify(fieldsList)) as StoredRecord[];
    const previousRows = await this.options.table.findByIds(
      entityType,
      drafts.map((draft) => draft.id),
    );
    const rows = drafts.map((draft) => {
      const previous = previousRows.get(draft.id);
      const fields = previous ? { ...pickUnknownFields(entityType, previous), ...draft } : draft;
      if (previous && hasSameFields(previous, fields)) return previous;
      return {
        ...fields,
        updatedAt: this.getNextUpdatedAt(previous),
        deletedAt: null,
        deviceId: this.options.deviceId,
      };
    });
    await this.writeRows(
      entityType,
      rows.filter((row) => row !== previousRows.get(row.id)),
    );
    return rows as EntityRecord<Type>[];
  }

  async deleteRecord(entityType: EntityType, id: string): Promise<void> {
    const previous = await this.getRecord(entityType, id);
    if (!previous) return;
    const updatedAt = this.getNextUpdatedAt(previous);
    await this.writeRows(entityType, [
      { ...previous, updatedAt, deletedAt: updatedAt, deviceId: this.options.deviceId },
    ]);
  }

  async getLocalValue<Value>(key: string): Promise<Value | null> {
    const [row] = await this.options.orm.select().from(localValues).where(eq(localValues.key, key));
    return row ? (JSON.parse(row.value) as Value) : null;
  }

  async setLocalValue(key: string, value: unknown): Promise<void> {
    const { orm } = this.options;
    await orm.delete(localValues).where(eq(localValues.key, key));
    if (value !== null) await orm.insert(localValues).values({ key, value: JSON.stringify(value) });
    this.changedLocalKeys.add(key);
  }

  // A later edit must win even when this phone's clock is behind the one that wrote the previous version.
  private getNextUpdatedAt(previous: StoredRecord | undefined): string {
    const minimumTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return new Date(Math.max(this.options.getNow().getTime(), minimumTime)).toISOString();
  }

  private async writeRows(entityType: EntityType, rows: readonly StoredRecord[]): Promise<void> {
    if (rows.length === 0) return;
    await this.options.table.upsert(entityType, rows);
    for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
      await this.options.orm
        .insert(outbox)
        .values(batch.map(({ id, updatedAt }) => ({ entityType, id, updatedAt })))
        .onConflictDoUpdate({
          target: [outbox.entityType, outbox.id],
          set: { updatedAt: sql`excluded.updated_at`, rejectionCode: null },
        });
    }
    this.changedEntityTypes.add(entityType);
  }
}

/** A push replaces the whole row, so an edit must carry over the fields that only a newer app knows. */
function pickUnknownFields(entityType: EntityType, row: StoredRecord): object {
  const knownNames: readonly string[] = FIELD_NAMES_BY_ENTITY_TYPE[entityType];
  return Object.fromEntries(Object.entries(row).filter(([name]) => !knownNames.includes(name)));
}

function hasSameFields(previous: StoredRecord, draft: StoredRecord): boolean {
  return isEqual(previous, { ...draft, updatedAt: previous.updatedAt, deletedAt: null, deviceId: previous.deviceId });
}
