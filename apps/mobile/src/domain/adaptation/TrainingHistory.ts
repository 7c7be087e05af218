import type { CheckIn, LoggedSet, RecordFields, SessionLog, SyncEntities } from '@/api/schema.gen';

import { groupBy, sortBy } from '../collections';

/** The entity types that the rules read. */
export const RULE_INPUT_ENTITY_TYPES = [
  'goal',
  'planBaseline',
  'sessionLog',
  'loggedSet',
  'checkIn',
  'painReport',
  'exerciseSwap',
  'scheduleChange',
  'pause',
  'routineChoice',
  'healthSample',
  'morningCheck',
] as const;

export type SourceType = (typeof RULE_INPUT_ENTITY_TYPES)[number];
export type SourceRecord<Type extends SourceType> = NonNullable<SyncEntities[Type]>;

/** One goal's records by entity type, tombstones included. An absent type has no rows. */
export type TrainingRecords = { readonly [Type in SourceType]?: readonly SourceRecord<Type>[] };

export function isPerformedSet(set: Pick<LoggedSet, 'isWarmUp' | 'isSkipped'>): boolean {
  return !set.isWarmUp && !set.isSkipped;
}

/** Indexed read access to one goal's records. */
export class TrainingHistory {
  /** Every started session, in performed order. */
  readonly logs: readonly SessionLog[];
  private readonly logsBySessionId: ReadonlyMap<string, SessionLog>;
  private readonly checkInsBySessionId: ReadonlyMap<string, CheckIn>;
  private readonly setsBySessionId: ReadonlyMap<string, LoggedSet[]>;

  constructor(private readonly records: TrainingRecords) {
    this.logs = sortBy(this.listRecords('sessionLog'), (log) => log.date + log.startedAt + log.sessionId);
    this.logsBySessionId = new Map(this.logs.map((log) => [log.sessionId, log]));
    this.checkInsBySessionId = new Map(this.listRecords('checkIn').map((checkIn) => [checkIn.sessionId, checkIn]));
    this.setsBySessionId = groupBy(records.loggedSet ?? [], (set) => set.sessionId);
  }

  /** Returns the rows that are not deleted, in no particular order. */
  listRecords<Type extends SourceType>(entityType: Type): SourceRecord<Type>[] {
    const rows: readonly SourceRecord<Type>[] = this.records[entityType] ?? [];
    return rows.filter((row) => row.deletedAt === null);
  }

  /** Returns a row or its tombstone. An entity type that this app does not know has neither. */
  findVersion(entityType: string, id: string): RecordFields | undefined {
    const rows: readonly RecordFields[] = this.records[entityType as SourceType] ?? [];
    return rows.find((row) => row.id === id);
  }

  getLog(sessionId: string): SessionLog | undefined {
    return this.logsBySessionId.get(sessionId);
  }

  getCheckIn(sessionId: string): CheckIn | undefined {
    return this.checkInsBySessionId.get(sessionId);
  }

  /** Returns a session's sets, tombstones included, by exercise id and set index. */
  listSetVersions(sessionId: string): LoggedSet[] {
    const sets = this.setsBySessionId.get(sessionId) ?? [];
    return sortBy(sets, (set) => `${set.exerciseId}:${String(set.setIndex).padStart(2, '0')}:${set.isWarmUp}`);
  }

  listPerformedSets(sessionId: string): LoggedSet[] {
    return this.listSetVersions(sessionId).filter((set) => set.deletedAt === null && isPerformedSet(set));
  }
}
