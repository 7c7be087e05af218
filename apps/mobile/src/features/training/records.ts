import type { Goal } from '@/api/schema.gen';
import type { QueryContext, RecordReader } from '@/database';
import type { PlanViewInput } from '@/domain/adaptation/buildPlanView';
import { PAIN_RECURRENCE_DAY_COUNT, RESTRICTION_DAY_COUNT } from '@/domain/adaptation/thresholds';
import { TrainingHistory, type SourceRecord, type TrainingRecords } from '@/domain/adaptation/TrainingHistory';
import { addDays } from '@/domain/calendar';
import { sortBy } from '@/domain/collections';

/** Returns every goal, oldest first. */
export async function loadGoals(reader: RecordReader): Promise<Goal[]> {
  return sortBy(await reader.listRecords('goal'), ({ createdAt, id }) => createdAt + id);
}

/** Returns the newest goal, whatever its status. Of two goals created on two phones, the older keeps only its history. */
export async function loadCurrentGoal(reader: RecordReader): Promise<Goal | null> {
  return (await loadGoals(reader)).at(-1) ?? null;
}

/** Returns a goal's rows, and the previous goal's last ones: pain does not end with a goal. */
async function listPainRecords<Type extends 'checkIn' | 'painReport'>(
  reader: RecordReader,
  entityType: Type,
  goal: Goal,
): Promise<SourceRecord<Type>[]> {
  const fromDate = addDays(goal.startDate, -PAIN_RECURRENCE_DAY_COUNT - RESTRICTION_DAY_COUNT);
  const earlierRows = await reader.listRecords(entityType, { fromDate, toDate: goal.startDate, includeDeleted: true });
  const rows = await reader.listRecords(entityType, { goalId: goal.id, includeDeleted: true });
  return [...earlierRows.filter(({ goalId }) => goalId !== goal.id), ...rows];
}

/** Loads the records that the plan view reads. The rules read these and more. */
export async function loadPlanRecords(reader: RecordReader, goal: Goal): Promise<TrainingRecords> {
  const filter = { goalId: goal.id, includeDeleted: true };
  return {
    planBaseline: await reader.listRecords('planBaseline', filter),
    sessionLog: await reader.listRecords('sessionLog', filter),
    pause: await reader.listRecords('pause', filter),
    checkIn: await listPainRecords(reader, 'checkIn', goal),
    painReport: await listPainRecords(reader, 'painReport', goal),
  };
}

/** Returns null without such a goal, or while its baseline has not been pulled yet. It defaults to the current goal. */
export async function loadPlanViewInput(
  { reader, today }: QueryContext,
  goalId?: string,
): Promise<PlanViewInput | null> {
  const goal = goalId === undefined ? await loadCurrentGoal(reader) : await reader.getRecord('goal', goalId);
  if (!goal) return null;
  const records = await loadPlanRecords(reader, goal);
  if (!records.planBaseline?.length) return null;
  const adjustments = await reader.listRecords('adjustment', { goalId: goal.id });
  return { goal, history: new TrainingHistory(records), adjustments, today };
}
