import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { Subject } from 'rxjs';
import { applyMigrations, runAtomically } from './migrate';
import { RecordStore, type RecordStoreOptions } from './RecordStore';
import { RecordTable } from './RecordTable';
import { SyncTables } from './SyncTables';
import type { Database, DatabaseChange, SqliteConnection } from './types';

/** Migrates `connection` and returns the database over it. Rows are written with `deviceId` and `getNow()`. */
export async function openDatabase(
  connection: SqliteConnection,
  { deviceId, getNow }: Pick<RecordStoreOptions, 'deviceId' | 'getNow'>,
): Promise<Database> {
  await connection.execute('PRAGMA journal_mode = WAL', []);
  await applyMigrations(connection);

  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.execute(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const options: RecordStoreOptions = { orm, table: new RecordTable(orm), deviceId, getNow };
  const reader = new RecordStore(options);
  const changes$ = new Subject<DatabaseChange>();
  // One connection cannot hold two transactions, and a read must not see another caller's uncommitted rows.
  const mutex = new Mutex();

  async function runTransaction<Result>(
    origin: DatabaseChange['origin'],
    work: (store: RecordStore) => Promise<Result>,
  ): Promise<Result> {
    const store = new RecordStore(options);
    const result = await mutex.runExclusive(async () => {
      try {
        return await runAtomically(connection, () => work(store));
      } catch (error) {
        options.table.clearCache();
        throw error;
      }
    });
    if (store.changedEntityTypes.size + store.changedLocalKeys.size > 0) {
      changes$.next({ entityTypes: store.changedEntityTypes, localKeys: store.changedLocalKeys, origin });
    }
    return result;
  }

  return {
    changes$,
    runTransaction: (work) => runTransaction('local', work),
    runSyncTransaction: (work) => runTransaction('remote', (store) => work(new SyncTables(options, store))),
    getRecord: (entityType, id) => mutex.runExclusive(() => reader.getRecord(entityType, id)),
    listRecords: (entityType, filter) => mutex.runExclusive(() => reader.listRecords(entityType, filter)),
    countRecords: (entityType, filter) => mutex.runExclusive(() => reader.countRecords(entityType, filter)),
    getLocalValue: <Value>(key: string) => mutex.runExclusive(() => reader.getLocalValue<Value>(key)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
