import type { Adjustment, Goal } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import type { CommandContext, RecordReader, Transaction } from '@/database';
import { evaluateRules } from '@/domain/adaptation/evaluateRules';
import type { TrainingRecords } from '@/domain/adaptation/TrainingHistory';
import { addDays, findEarliestDate, toCalendarDate, type CalendarDate } from '@/domain/calendar';
import { BASELINE_DAY_COUNT } from '@/domain/readiness/baseline';
import type { Clock } from '@/services/clock';
import { loadCurrentGoal, loadPlanRecords } from './records';

export { RULE_INPUT_ENTITY_TYPES } from '@/domain/adaptation/TrainingHistory';

const LAST_EVALUATION_DATE_KEY = 'training.lastEvaluationDate';

async function loadRuleRecords(
  reader: RecordReader,
  goal: Goal,
  adjustments: readonly Adjustment[],
  today: CalendarDate,
): Promise<TrainingRecords> {
  const filter = { goalId: goal.id, includeDeleted: true };
  const planRecords = await loadPlanRecords(reader, goal);
  const scheduleChange = await reader.listRecords('scheduleChange', filter);

  // Reversing the readiness entry of a session that has moved needs that day's health records too.
  const movedSessionIds = new Set(scheduleChange.map(({ sessionId }) => sessionId));
  for (const log of planRecords.sessionLog ?? []) if (!log.deletedAt) movedSessionIds.delete(log.sessionId);
  const readinessDates = adjustments
    .filter(({ rule, scopeKey }) => rule === 'readiness' && movedSessionIds.has(scopeKey))
    .map(({ scopeDate }) => scopeDate);
  const fromDate = addDays(findEarliestDate(today, ...readinessDates), -BASELINE_DAY_COUNT);

  return {
    ...planRecords,
    scheduleChange,
    loggedSet: await reader.listRecords('loggedSet', filter),
    exerciseSwap: await reader.listRecords('exerciseSwap', filter),
    routineChoice: await reader.listRecords('routineChoice', filter),
    healthSample: await reader.listRecords('healthSample', { fromDate, includeDeleted: true }),
    morningCheck: await reader.listRecords('morningCheck', { fromDate, includeDeleted: true }),
  };
}

/**
 * Evaluates the rules for the active goal and saves the entries that they append. `changedDates` are the dates of what
 * `transaction` has changed, which lets the rules skip older scopes. With 'all', every scope is evaluated.
 */
export async function appendAdjustments(
  transaction: Transaction,
  clock: Clock,
  changedDates: readonly CalendarDate[] | 'all',
): Promise<Adjustment[]> {
  const goal = await loadCurrentGoal(transaction);
  if (goal?.status !== 'active') return [];

  const now = clock.getNow();
  const today = toCalendarDate(now);
  const adjustments = await transaction.listRecords('adjustment', { goalId: goal.id });
  const records = await loadRuleRecords(transaction, goal, adjustments, today);
  if (!records.planBaseline?.length) return [];

  const lastDate = await transaction.getLocalValue<CalendarDate>(LAST_EVALUATION_DATE_KEY);
  if (lastDate !== today) await transaction.setLocalValue(LAST_EVALUATION_DATE_KEY, today);
  const entries = evaluateRules({
    records,
    adjustments,
    catalog: EXERCISE_CATALOG,
    today,
    now: now.toISOString(),
    unchangedBefore:
      lastDate && changedDates !== 'all' ? findEarliestDate(today, lastDate, ...changedDates) : undefined,
  });
  return transaction.saveRecords('adjustment', entries);
}

/** Runs `write` and then the rules in one transaction, for records that affect only today, such as health samples. */
export function runWithRules(
  { database, clock }: CommandContext,
  write: (transaction: Transaction) => Promise<unknown>,
): Promise<Adjustment[]> {
  return database.runTransaction(async (transaction) => {
    await write(transaction);
    return appendAdjustments(transaction, clock, []);
  });
}

/** Evaluates every scope. It runs at launch, when the date changes, and after a pull that brought a record. */
export function evaluatePlan({ database, clock }: CommandContext): Promise<Adjustment[]> {
  return database.runTransaction((transaction) => appendAdjustments(transaction, clock, 'all'));
}

/** Deletes a record and evaluates every scope, which reverses the entry that it caused. */
export function deleteRuleRecord(
  { database, clock }: CommandContext,
  entityType: 'painReport' | 'exerciseSwap',
  id: string,
): Promise<Adjustment[]> {
  return database.runTransaction(async (transaction) => {
    await transaction.deleteRecord(entityType, id);
    return appendAdjustments(transaction, clock, 'all');
  });
}
