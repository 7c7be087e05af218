import type {
  AdjustmentExplanation,
  AdjustmentRule,
  EvidenceTopic,
  PlanChange,
  RecordFields,
  TriggerData,
  TriggerSource,
} from '@/api/schema.gen';

import type { CalendarDate } from '../calendar';
import type { ExerciseCatalog } from '../exercise';
import type { Entry, EntryScope } from './activeEntries';
import type { AdjustedPlan } from './AdjustedPlan';
import type { SourceType, TrainingHistory } from './TrainingHistory';

export interface RuleInput {
  /** The baseline with every earlier rule and scope applied. Rules only read it. */
  plan: AdjustedPlan;
  history: TrainingHistory;
  /** The active entries by rule and scope key, including those appended so far. */
  entries: Record<AdjustmentRule, ReadonlyMap<string, Entry>>;
  catalog: ExerciseCatalog;
  today: CalendarDate;
}

/** What a rule that fires wants the log to say. */
export interface RuleResult {
  /** Changes for started sessions can be included. They are dropped before the comparison with the log. */
  planChanges: PlanChange[];
  causes: TriggerSource[];
  thresholds?: TriggerData['thresholds'];
  /** Derived values. Like the causes' values, a difference in them is a reason for a revision. */
  facts?: TriggerData['facts'];
  causeDate?: CalendarDate;
  evidenceRef: EvidenceTopic;
  /** Called only when a revision is appended, with the changes that it will hold. */
  explain(planChanges: readonly PlanChange[]): AdjustmentExplanation;
}

/** One thing that a rule can write an entry about. An entry whose scope a rule no longer lists is reversed. */
export interface RuleScope extends EntryScope {
  /** The last date whose records or sessions matter to the result. It defaults to `scopeDate`. */
  endDate?: CalendarDate;
  /** Whether the entry stays as it is, because its moment has passed. */
  isClosed?: boolean;
  /** Returns null when the rule does not fire. */
  evaluate(): RuleResult | null;
  /** Lists the other records that the result depends on, so that a phone without them leaves the entry alone. */
  listContext?(): TriggerSource[];
}

export type Rule = (input: RuleInput) => RuleScope[];

export function createSource(
  role: TriggerSource['role'],
  entityType: string,
  record: RecordFields,
  values: TriggerSource['values'] = {},
): TriggerSource {
  const { id, updatedAt, deviceId, deletedAt } = record;
  return { role, entityType, id, updatedAt, deviceId, isDeleted: deletedAt !== null, values };
}

/** Cites `record` as a cause, with the values of `fields`. */
export function citeCause<Row extends RecordFields>(
  entityType: SourceType,
  record: Row,
  fields: readonly (keyof Row & string)[],
): TriggerSource {
  const values: TriggerSource['values'] = {};
  for (const field of fields) values[field] = record[field];
  return createSource('cause', entityType, record, values);
}

/** Cites the defined items of `records` as context. */
export function citeContext(entityType: SourceType, records: readonly (RecordFields | undefined)[]): TriggerSource[] {
  return records.flatMap((record) => (record ? [createSource('context', entityType, record)] : []));
}
