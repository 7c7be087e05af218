import type { Adjustment, Allergen, Athlete, Goal, GoalResult, GoalSettings, Settings, Weight } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import { toQueryContext, type CommandContext, type RecordReader } from '@/database';
import { applyAdjustments } from '@/domain/adaptation/AdjustedPlan';
import { listInheritedLoads, mergeEditedContent, replaceStartingLoads } from '@/domain/adaptation/baselines';
import { listChangedFields } from '@/domain/adaptation/rules/goalEdit';
import { countDaysBetween, type CalendarDate } from '@/domain/calendar';
import { generatePlan } from '@/domain/plan/generatePlan';
import { MAX_PLAN_DAYS, MIN_PLAN_DAYS } from '@/domain/plan/planCalendar';
import { createRandomId } from '@/domain/recordId';
import { writeAllergies, writeBodyWeight, writeSettings } from '@/features/profile/commands';
import { loadProfile } from '@/features/profile/queries';
import { appendAdjustments } from '../evaluation';
import { goalResultSchema, goalSettingsSchema, parseInput } from '../inputSchemas';
import { loadCurrentGoal, loadPlanViewInput } from '../records';
import { TrainingError } from '../TrainingError';
import { getTimestampAfter, requireActiveGoalInput } from './preconditions';

/** Later dates would exceed the weeks and sessions that a stored baseline can hold. */
const MAX_EXTENDED_PLAN_DAYS = 3 * MAX_PLAN_DAYS;

interface CreateGoalInput {
  goal: GoalSettings;
  settings?: Settings;
  allergies?: readonly Allergen[];
  bodyWeight?: Weight;
}

interface EditGoalInput extends Pick<Settings, 'equipment' | 'experience'> {
  goal: GoalSettings;
}

async function loadAthlete(reader: RecordReader): Promise<Athlete> {
  const { settings, bodyWeight } = await loadProfile(reader);
  const { sex, experience, equipment = [], units = 'metric' } = settings;
  if (!sex || !experience || !bodyWeight) {
    throw new TrainingError('invalid_input', 'the profile needs sex, experience and bodyWeight to generate a plan');
  }
  return { sex, experience, units, bodyWeight: bodyWeight.weight, equipment: [...new Set(equipment)].sort() };
}

function parseGoalSettings(goal: GoalSettings): GoalSettings {
  // The JSON round trip drops undefined properties, so that the result compares equal to a stored copy.
  return JSON.parse(JSON.stringify(parseInput(goalSettingsSchema, goal))) as GoalSettings;
}

function validateTargetDate(targetDate: CalendarDate, today: CalendarDate): void {
  const dayCount = countDaysBetween(today, targetDate);
  if (dayCount < MIN_PLAN_DAYS || dayCount > MAX_PLAN_DAYS) {
    throw new TrainingError(
      'invalid_input',
      `targetDate ${targetDate} is ${dayCount} days after ${today}; expected ${MIN_PLAN_DAYS} to ${MAX_PLAN_DAYS}`,
    );
  }
}

/** Saves the given profile parts, closes the previous goal, and generates a plan that inherits its loads. */
export async function createGoal(context: CommandContext, input: CreateGoalInput): Promise<Goal> {
  const goalSettings = parseGoalSettings(input.goal);
  return context.database.runTransaction(async (transaction) => {
    const queryContext = toQueryContext(context, transaction);
    const { today } = queryContext;
    validateTargetDate(goalSettings.targetDate, today);
    if (input.settings) await writeSettings(transaction, input.settings);
    if (input.allergies) await writeAllergies(transaction, input.allergies);
    if (input.bodyWeight) await writeBodyWeight(transaction, today, input.bodyWeight);
    const athlete = await loadAthlete(transaction);

    let content = generatePlan({ goal: goalSettings, athlete, startDate: today, catalog: EXERCISE_CATALOG });
    const previous = await loadPlanViewInput(queryContext);
    if (previous) {
      const { goal, history, adjustments } = previous;
      const plan = applyAdjustments(history.listRecords('planBaseline'), adjustments);
      if (goal.status === 'active') {
        const isRepeat = listChangedFields(plan.baseline, { goalSettings, athlete }).length === 0;
        if (isRepeat && goal.startDate === today) return goal;
        await transaction.saveRecord('goal', { ...goal, status: goal.targetDate <= today ? 'completed' : 'abandoned' });
      }
      content = replaceStartingLoads(content, listInheritedLoads(plan, history, EXERCISE_CATALOG, today));
    }

    const goalId = createRandomId();
    const createdAt = getTimestampAfter(context.clock, previous ? [previous.goal.createdAt] : []);
    const baseline = {
      ...content,
      id: createRandomId(),
      goalId,
      effectiveDate: today,
      goalSettings,
      athlete,
      createdAt,
    };
    const goal = await transaction.saveRecord('goal', {
      ...goalSettings,
      id: goalId,
      startDate: today,
      status: 'active',
      createdAt,
    });
    await transaction.saveRecord('planBaseline', baseline);
    await appendAdjustments(transaction, context.clock, 'all');
    return goal;
  });
}

/** Appends a baseline for the unstarted sessions from today on. History and loads stay. */
export async function editGoal(
  context: CommandContext,
  { goal: settings, ...profile }: EditGoalInput,
): Promise<Adjustment[]> {
  const goalSettings = parseGoalSettings(settings);
  return context.database.runTransaction(async (transaction) => {
    const { goal, history, adjustments, today } = await requireActiveGoalInput(toQueryContext(context, transaction));
    const plan = applyAdjustments(history.listRecords('planBaseline'), adjustments);
    await writeSettings(transaction, profile);
    const athlete = await loadAthlete(transaction);
    const changedFields = listChangedFields(plan.baseline, { goalSettings, athlete });
    if (changedFields.length === 0) return [];
    if (changedFields.includes('targetDate') || goalSettings.targetDate < today) {
      validateTargetDate(goalSettings.targetDate, today);
    }
    if (countDaysBetween(goal.startDate, goalSettings.targetDate) > MAX_EXTENDED_PLAN_DAYS) {
      throw new TrainingError(
        'invalid_input',
        `targetDate ${goalSettings.targetDate} is more than ${MAX_EXTENDED_PLAN_DAYS} days after startDate ${goal.startDate}`,
      );
    }

    const generated = generatePlan({
      goal: goalSettings,
      athlete,
      startDate: goal.startDate,
      catalog: EXERCISE_CATALOG,
    });
    await transaction.saveRecord('goal', { ...goal, race: undefined, ...goalSettings });
    await transaction.saveRecord('planBaseline', {
      ...mergeEditedContent(generated, plan, history, today),
      id: createRandomId(),
      goalId: goal.id,
      previousBaselineId: plan.baseline.id,
      effectiveDate: today,
      goalSettings,
      athlete,
      createdAt: getTimestampAfter(context.clock, [plan.baseline.createdAt]),
    });
    return appendAdjustments(transaction, context.clock, 'all');
  });
}

/** Completes the current goal with its result, or edits that result. */
export async function recordGoalResult(context: CommandContext, input: Omit<GoalResult, 'date'>): Promise<void> {
  const result = parseInput(goalResultSchema, input);
  await context.database.runTransaction(async (transaction) => {
    const { today } = toQueryContext(context);
    const goal = await loadCurrentGoal(transaction);
    if (!goal) throw new TrainingError('no_active_goal', 'there is no goal to record a result for');
    if (today < goal.targetDate) {
      throw new TrainingError('date_unavailable', `targetDate ${goal.targetDate} is after today, ${today}`);
    }
    const date = goal.result?.date ?? today;
    if (result.bodyWeight) await writeBodyWeight(transaction, date, result.bodyWeight);
    await transaction.saveRecord('goal', { ...goal, status: 'completed', result: { ...result, date } });
  });
}
