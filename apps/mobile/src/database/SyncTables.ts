import { and, count, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { SyncChange } from '@/api/schema.gen';
import { chunk, groupBy } from '@/domain/collections';
import type { RecordStore, RecordStoreOptions } from './RecordStore';
import { ROWS_PER_STATEMENT } from './RecordTable';
import { outbox, records } from './schema';
import type { OutboxSummary, StoredRecord, SyncTransaction } from './types';

const IS_SAME_ROW = and(eq(records.entityType, outbox.entityType), eq(records.id, outbox.id));

/** The conflict rule, which the server applies too: the later `updatedAt` wins, then the greater device id. */
function isNewer(record: StoredRecord, other: StoredRecord): boolean {
  const timeDifference = Date.parse(record.updatedAt) - Date.parse(other.updatedAt);
  return timeDifference === 0 ? record.deviceId > other.deviceId : timeDifference > 0;
}

/** Sync's access to the outbox and the records, within the transaction of `store`. */
export class SyncTables implements SyncTransaction {
  constructor(
    private readonly options: RecordStoreOptions,
    private readonly store: RecordStore,
  ) {}

  async listPendingChanges(maxRowCount: number, maxByteCount: number): Promise<SyncChange[]> {
    // A cross join makes SQLite read the outbox first, in the order of writing.
    const rows = await this.options.orm
      .select({
        entityType: outbox.entityType,
        body: records.body,
        byteCount: sql<number>`length(cast(${records.body} as blob))`,
      })
      .from(outbox)
      .crossJoin(records)
      .where(and(IS_SAME_ROW, isNull(outbox.rejectionCode)))
      .orderBy(sql`${outbox}.rowid`)
      .limit(maxRowCount);

    const changes: SyncChange[] = [];
    let totalByteCount = 0;
    for (const { entityType, body, byteCount } of rows) {
      totalByteCount += byteCount;
      if (totalByteCount > maxByteCount && changes.length > 0) break;
      changes.push({ entityType, record: JSON.parse(body) as StoredRecord });
    }
    return changes;
  }

  async acknowledgeChanges(changes: readonly SyncChange[]): Promise<void> {
    await this.options.orm.delete(outbox).where(matchVersions(changes));
  }

  async rejectChanges(changes: readonly SyncChange[], rejectionCode: string): Promise<void> {
    await this.options.orm.update(outbox).set({ rejectionCode }).where(matchVersions(changes));
  }

  async requeueRejectedChanges(): Promise<void> {
    await this.options.orm.update(outbox).set({ rejectionCode: null }).where(isNotNull(outbox.rejectionCode));
  }

  async summarizeOutbox(): Promise<OutboxSummary> {
    const [row] = await this.options.orm
      .select({ totalCount: count(), rejectedCount: count(outbox.rejectionCode) })
      .from(outbox);
    const { totalCount = 0, rejectedCount = 0 } = row ?? {};
    return { pendingCount: totalCount - rejectedCount, rejectedCount };
  }

  async applyRemoteChanges(changes: readonly SyncChange[]): Promise<void> {
    for (const [entityType, group] of groupBy(changes, (change) => change.entityType)) {
      const remoteRows = group.map((change) => change.record);
      const localRows = await this.options.table.findByIds(
        entityType,
        remoteRows.map((row) => row.id),
      );
      const winners = remoteRows.filter((row) => {
        const localRow = localRows.get(row.id);
        return !localRow || isNewer(row, localRow);
      });
      if (winners.length === 0) continue;
      await this.options.table.upsert(entityType, winners);
      await this.removeFromOutbox(
        entityType,
        winners.map((row) => row.id).filter((id) => localRows.has(id)),
      );
      this.store.changedEntityTypes.add(entityType);
    }
  }

  setLocalValue(key: string, value: unknown): Promise<void> {
    return this.store.setLocalValue(key, value);
  }

  async listAllRecords(): Promise<Record<string, StoredRecord[]>> {
    const { orm, table } = this.options;
    const rowsByEntityType: Record<string, StoredRecord[]> = {};
    for (const { entityType } of await orm.selectDistinct({ entityType: records.entityType }).from(records)) {
      rowsByEntityType[entityType] = await table.list(entityType, {});
    }
    return rowsByEntityType;
  }

  private async removeFromOutbox(entityType: string, ids: readonly string[]): Promise<void> {
    for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
      await this.options.orm.delete(outbox).where(and(eq(outbox.entityType, entityType), inArray(outbox.id, batch)));
    }
  }
}

// A row that was edited during its push has a later updatedAt in the outbox, and stays queued.
function matchVersions(changes: readonly SyncChange[]): SQL {
  const versions = changes.map(({ entityType, record }) => [entityType, record.id, record.updatedAt]);
  return sql`(${outbox.entityType}, ${outbox.id}, ${outbox.updatedAt}) in
    (select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(versions)}))`;
}
