import type { LoggedSet, Weight } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import type { QueryContext } from '@/database';
import type { PlanView } from '@/domain/adaptation/planView';
import { isPerformedSet } from '@/domain/adaptation/TrainingHistory';
import { addDays, DAYS_PER_WEEK } from '@/domain/calendar';
import { groupBy, sortBy, sumBy } from '@/domain/collections';
import { RUNNING_ID } from '@/domain/plan/running/runBlocks';
import { toGrams } from '@/domain/units';
import { loadBodyWeights } from '@/features/profile/queries';
import { loadPlan } from '@/features/training/queries';

const MAX_LIFT_COUNT = 5;

type Performance = Pick<LoggedSet, 'load' | 'reps'>;

interface BeforeAndAfter<Value> {
  before: Value;
  after: Value;
}

export interface GoalSummary {
  plan: PlanView;
  doneSessionCount: number;
  plannedSessionCount: number;
  setCount: number;
  runSeconds: number;
  bodyWeight: BeforeAndAfter<Weight> | null;
  /** The longest run of the first week of running, and of the whole plan. */
  longestRunSeconds: BeforeAndAfter<number> | null;
  /** Each main lift's best set on its first day, and its test result or else its best set of the plan. */
  lifts: (BeforeAndAfter<Performance> & { exerciseId: string })[];
}

function findHeaviest(sets: readonly Performance[]): Performance {
  const getGrams = ({ load }: Performance): number => (load ? toGrams(load) : 0);
  return sets.reduce((best, set) =>
    (getGrams(set) - getGrams(best) || (set.reps ?? 0) - (best.reps ?? 0)) > 0 ? set : best,
  );
}

function compareLifts({ goal, baseline }: PlanView, sets: readonly LoggedSet[]): GoalSummary['lifts'] {
  const results = goal.result?.lifts ?? [];
  const slots = baseline.sessions.flatMap(({ exercises }) => exercises);
  const liftIds = new Set(
    [...results, ...slots.filter(({ isMainLift }) => isMainLift)].map(({ exerciseId }) => exerciseId),
  );
  const setsByExercise = groupBy(sets, ({ exerciseId }) => exerciseId);
  const lifts = [...liftIds].flatMap((exerciseId) => {
    const liftSets = setsByExercise.get(exerciseId);
    if (!liftSets) return [];
    const before = findHeaviest(liftSets.filter(({ date }) => date === liftSets[0]?.date));
    return {
      exerciseId,
      before,
      after: results.find((result) => result.exerciseId === exerciseId) ?? findHeaviest(liftSets),
    };
  });
  return lifts.slice(0, MAX_LIFT_COUNT);
}

function compareLongestRuns(runs: readonly LoggedSet[]): GoalSummary['longestRunSeconds'] {
  const [firstRun] = runs;
  if (!firstRun) return null;
  const findLongest = (sets: readonly LoggedSet[]): number => Math.max(...sets.map((run) => run.durationSeconds ?? 0));
  const secondWeekDate = addDays(firstRun.date, DAYS_PER_WEEK);
  return { before: findLongest(runs.filter(({ date }) => date < secondWeekDate)), after: findLongest(runs) };
}

/** Returns the current goal's totals and its before-and-after comparison, or null without a goal. */
export async function loadGoalSummary(context: QueryContext): Promise<GoalSummary | null> {
  const plan = await loadPlan(context);
  if (!plan) return null;
  const { goal } = plan;
  const loggedSets = await context.reader.listRecords('loggedSet', { goalId: goal.id });
  const sets = sortBy(loggedSets.filter(isPerformedSet), ({ date }) => date);
  const runs = sets.filter(({ exerciseId }) => exerciseId === RUNNING_ID);
  const sessions = plan.sessions.filter(
    ({ baseline, status }) => baseline && !baseline.event && status !== 'paused' && status !== 'rest',
  );

  const weights = await loadBodyWeights(context.reader);
  const firstWeight = weights.filter(({ date }) => date <= goal.startDate).at(-1);
  const lastWeight = weights
    .filter(({ date }) => date > goal.startDate && date <= (goal.result?.date ?? context.today))
    .at(-1);

  return {
    plan,
    doneSessionCount: sessions.filter(({ log }) => log).length,
    plannedSessionCount: sessions.length,
    setCount: sets.filter(({ exerciseId }) => getExercise(exerciseId).measure !== 'cardio').length,
    runSeconds: sumBy(runs, ({ durationSeconds = 0 }) => durationSeconds),
    bodyWeight: firstWeight && lastWeight ? { before: firstWeight.weight, after: lastWeight.weight } : null,
    longestRunSeconds: compareLongestRuns(runs),
    lifts: compareLifts(plan, sets),
  };
}
