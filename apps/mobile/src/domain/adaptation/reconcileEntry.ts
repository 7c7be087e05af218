import isEqual from 'fast-deep-equal';
import { stringify as stringifySorted } from 'safe-stable-stringify';

import type { AdjustmentRule, PlanChange, TriggerData, TriggerSource } from '@/api/schema.gen';

import { sortBy } from '../collections';
import { createNaturalId } from '../recordId';
import { isReversal, type Entry } from './activeEntries';
import { isSessionChange } from './AdjustedPlan';
import { citeContext, createSource, type RuleInput, type RuleResult, type RuleScope } from './rule';
import { RULESET_VERSION } from './thresholds';
import type { TrainingHistory } from './TrainingHistory';
import { findWeek } from './weeks';

/** Returns `value` as a read from the database would: without undefined properties. */
function toStoredForm<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

function isForStartedSession(change: PlanChange, history: TrainingHistory): boolean {
  return isSessionChange(change) && history.getLog(change.sessionId) !== undefined;
}

/** Drops the fields that only label a change, so that moving a session or swapping an exercise revises no cut. */
function omitLabels(change: PlanChange): object {
  return change.type === 'load' ? change : { ...change, date: undefined, exerciseId: undefined };
}

/** Returns, as JSON, the parts of an entry in which a difference is a reason for a revision. */
function serializeComparedValues(
  planChanges: readonly PlanChange[],
  sources: readonly TriggerSource[],
  facts: TriggerData['facts'],
  history: TrainingHistory,
): string {
  return JSON.stringify({
    planChanges: planChanges.filter((change) => !isForStartedSession(change, history)).map(omitLabels),
    causes: sources.filter(({ role }) => role === 'cause').map(({ id, values }) => [id, values]),
    facts,
  });
}

function matchesEntry(result: RuleResult | null, entry: Entry | undefined, history: TrainingHistory): boolean {
  if (!entry) return result === null;
  // A reversal keeps the changes of started sessions, and must drop those of a session that was discarded since.
  if (isReversal(entry)) return !result && entry.planChanges.every((change) => isForStartedSession(change, history));
  if (!result) return false;
  const evaluated = serializeComparedValues(result.planChanges, result.causes, result.facts ?? {}, history);
  const stored = serializeComparedValues(
    entry.planChanges,
    entry.triggerData.sources,
    entry.triggerData.facts,
    history,
  );
  // Equal values can differ in key order.
  return evaluated === stored || isEqual(JSON.parse(evaluated), JSON.parse(stored));
}

/** Returns a key that orders the versions of a row as sync does. */
function getVersionKey({ updatedAt, deviceId = '' }: Pick<TriggerSource, 'updatedAt' | 'deviceId'>): string {
  return updatedAt + deviceId;
}

/** Whether this phone knows everything that the writer of `entry` knew. Otherwise two phones would alternate. */
function canRevise({ rulesetVersion, triggerData }: Entry, { history, today }: RuleInput): boolean {
  if (rulesetVersion > RULESET_VERSION || (triggerData.causeDate ?? today) > today) return false;
  return triggerData.sources.every((source) => {
    const record = history.findVersion(source.entityType, source.id);
    return record !== undefined && getVersionKey(record) >= getVersionKey(source);
  });
}

/** Cites the sources of `entry` again as context, at this phone's versions, tombstones included. */
function citeAgain(entry: Entry | undefined, history: TrainingHistory): TriggerSource[] {
  return (entry?.triggerData.sources ?? []).flatMap(({ entityType, id }) => {
    const record = history.findVersion(entityType, id);
    return record ? [createSource('context', entityType, record)] : [];
  });
}

function createReversal(entry: Entry, history: TrainingHistory): RuleResult {
  const causeVersions = entry.triggerData.sources
    .filter(({ role }) => role === 'cause')
    .map((source) => ({ source, record: history.findVersion(source.entityType, source.id) }));
  const isDeleted = causeVersions.some(({ record }) => record?.deletedAt);
  const isEdited = causeVersions.some(({ source, record }) => record?.updatedAt !== source.updatedAt);
  const cause = isDeleted ? 'record_deleted' : isEdited ? 'record_edited' : 'plan_changed';
  return {
    planChanges: [],
    causes: [],
    thresholds: entry.triggerData.thresholds,
    causeDate: entry.triggerData.causeDate,
    evidenceRef: entry.evidenceRef,
    explain: () => (isReversal(entry) ? entry.explanation : { code: 'reversed', parameters: { cause } }),
  };
}

function mergeSources(causes: readonly TriggerSource[], context: readonly TriggerSource[]): TriggerSource[] {
  const contextById = new Map(context.map((source) => [source.id, source]));
  for (const { id } of causes) contextById.delete(id);
  return [...causes, ...sortBy([...contextById.values()], ({ id }) => id)];
}

/**
 * Compares what `scope` evaluates to with its active entry, and returns the revision to append, or null if there is
 * none. A revision keeps the previous one's changes for started sessions and takes the new ones for the others.
 */
export function reconcileEntry(rule: AdjustmentRule, scope: RuleScope, input: RuleInput, now: string): Entry | null {
  const { plan, history } = input;
  const previous = input.entries[rule].get(scope.scopeKey);
  const evaluated = scope.evaluate();
  if (matchesEntry(evaluated, previous, history) || (previous && !canRevise(previous, input))) return null;

  const result = evaluated ?? createReversal(previous as Entry, history);
  const planChanges = [
    ...(previous?.planChanges ?? []).filter((change) => isForStartedSession(change, history)),
    ...result.planChanges.filter((change) => !isForStartedSession(change, history)),
  ];
  const context = [
    ...citeContext('planBaseline', [plan.baseline]),
    ...(scope.listContext?.() ?? []),
    ...citeAgain(previous, history),
  ];
  const fields = toStoredForm({
    goalId: plan.baseline.goalId,
    week: findWeek(plan.baseline.weeks, scope.scopeDate).week,
    rule,
    scopeKey: scope.scopeKey,
    scopeDate: scope.scopeDate,
    scopeTime: scope.scopeTime,
    revision: (previous?.revision ?? 0) + 1,
    rulesetVersion: RULESET_VERSION,
    planChanges,
    triggerData: {
      thresholds: result.thresholds ?? {},
      facts: result.facts ?? {},
      sources: mergeSources(result.causes, context),
      causeDate: result.causeDate,
    },
    explanation: result.explain(planChanges),
    evidenceRef: result.evidenceRef,
  });
  return { id: createNaturalId('adjustment', stringifySorted(fields)), ...fields, createdAt: now };
}
