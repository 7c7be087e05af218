import type { Observable } from 'rxjs';
import type { RecordFields, SyncChange, SyncEntities } from '@/api/schema.gen';
import type { CalendarDate } from '@/domain/calendar';

export type EntityType = keyof SyncEntities;
export type EntityRecord<Type extends EntityType> = NonNullable<SyncEntities[Type]>;

/** A row without the fields that saving assigns. The conditional type keeps the members of a union apart. */
export type Unsaved<Row> = Row extends unknown ? Omit<Row, Exclude<keyof RecordFields, 'id'>> : never;

/** A row of any entity type, with the optional top-level fields that are indexed. */
export type StoredRecord = RecordFields & { goalId?: string | null; sessionId?: string | null; date?: string | null };

export interface RecordFilter {
  goalId?: string;
  sessionId?: string;
  /** Inclusive bounds on the row's `date`. */
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
  /**
   * Keeps the rows that have a value at `path`, such as `prescription.titleCode`, equal to `value` if that is given.
   * It is not indexed, but SQLite scans rows much faster than the app parses them.
   */
  field?: { path: string; value?: string };
  includeDeleted?: boolean;
}

/** Returned rows can be shared between callers and must not be mutated. */
export interface RecordReader {
  /** Returns null for a missing or deleted row. */
  getRecord<Type extends EntityType>(entityType: Type, id: string): Promise<EntityRecord<Type> | null>;
  /** Returns the matching rows in no particular order. */
  listRecords<Type extends EntityType>(entityType: Type, filter?: RecordFilter): Promise<EntityRecord<Type>[]>;
  /** Counts the matching rows without parsing them. */
  countRecords(entityType: EntityType, filter?: RecordFilter): Promise<number>;
  getLocalValue<Value>(key: string): Promise<Value | null>;
}

export interface Transaction extends RecordReader {
  /** Creates, replaces or restores a row and queues it for sync. Saving identical fields writes nothing. */
  saveRecord<Type extends EntityType>(
    entityType: Type,
    fields: Unsaved<EntityRecord<Type>>,
  ): Promise<EntityRecord<Type>>;
  saveRecords<Type extends EntityType>(
    entityType: Type,
    fieldsList: readonly Unsaved<EntityRecord<Type>>[],
  ): Promise<EntityRecord<Type>[]>;
  /** Replaces a row with a tombstone that keeps its fields. Does nothing for a missing or deleted row. */
  deleteRecord(entityType: EntityType, id: string): Promise<void>;
  /** Stores a JSON value on this phone only. Null removes the key. */
  setLocalValue(key: string, value: unknown): Promise<void>;
}

export interface OutboxSummary {
  pendingCount: number;
  rejectedCount: number;
}

/** Access to rows of any entity type, including those that only a newer app knows. */
export interface SyncTransaction extends Pick<Transaction, 'setLocalValue'> {
  /** Returns the oldest queued rows that fit both limits, and at least one if any is queued. */
  listPendingChanges(maxRowCount: number, maxByteCount: number): Promise<SyncChange[]>;
  /** Removes these versions from the outbox. */
  acknowledgeChanges(changes: readonly SyncChange[]): Promise<void>;
  /** Keeps these versions in the outbox, but out of `listPendingChanges`. */
  rejectChanges(changes: readonly SyncChange[], rejectionCode: string): Promise<void>;
  requeueRejectedChanges(): Promise<void>;
  summarizeOutbox(): Promise<OutboxSummary>;
  /** Stores each row that is newer than this phone's version, which then no longer needs a push. */
  applyRemoteChanges(changes: readonly SyncChange[]): Promise<void>;
  /** Returns every row that is not deleted, by entity type. */
  listAllRecords(): Promise<Record<string, StoredRecord[]>>;
}

export interface DatabaseChange {
  entityTypes: ReadonlySet<string>;
  localKeys: ReadonlySet<string>;
  origin: 'local' | 'remote';
}

export interface Database extends RecordReader {
  /** Emits after each commit that wrote something. */
  readonly changes$: Observable<DatabaseChange>;
  /**
   * Commits everything that `work` writes, or nothing if it throws. Access is serialized, so `work` must read
   * through its `transaction` argument: a call on the database itself would deadlock.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Like `runTransaction`, for sync. Its changes have the origin `remote`. */
  runSyncTransaction<Result>(work: (transaction: SyncTransaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  execute(sql: string, parameters: readonly unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
