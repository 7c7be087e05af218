import type {
  AdjustmentRule,
  EnduranceBlock,
  Equipment,
  ExerciseSlot,
  SessionContent,
  StartingLoad,
} from '@/api/schema.gen';
import { equipmentValues } from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import { toQueryContext, type CommandContext } from '@/database';
import type { LogEntry, PlanSession, PlanWeek } from '@/domain/adaptation/planView';
import { getWeekday, listDates, type CalendarDate } from '@/domain/calendar';
import { sortBy } from '@/domain/collections';
import { hasExternalLoad } from '@/domain/exercise';
import { getLoadStep } from '@/domain/plan/firstLoad';
import { buildPlanCalendar } from '@/domain/plan/planCalendar';
import { createRandomId } from '@/domain/recordId';
import { writeBodyWeight, writeSettings } from '@/features/profile/commands';
import { runWithRules } from '@/features/training/evaluation';
import { loadAdjustmentLog } from '@/features/training/queries';
import { createTestContext, type TestContext } from './createTestContext';
import { DEFAULT_GOAL, DEFAULT_SETTINGS, performSession, requirePlan, type SessionOutcome } from './trainingDriver';

// Rule tests use a plan with round numbers, so that their expected values do not depend on plan generation.

const LIFT_IDS = ['back_squat', 'bench_press', 'barbell_row', 'overhead_press', 'romanian_deadlift'];

export function createSlot(exerciseId: string, overrides: Partial<ExerciseSlot> = {}): ExerciseSlot {
  return { exerciseId, setCount: 3, measure: 'reps', target: 8, maxTarget: 12, restSeconds: 90, ...overrides };
}

export function createRun(minutes: number, overrides: Partial<EnduranceBlock> = {}): SessionContent {
  const endurance = { exerciseId: 'running', kind: 'easy', minutes, paceSecondsPerKm: 360, ...overrides } as const;
  return { titleCode: 'easy_run', exercises: [], endurance };
}

/** Five barbell lifts of 3 × 8. */
export const LIFTING_SESSION: SessionContent = {
  titleCode: 'full_body_a',
  exercises: LIFT_IDS.map((id) => createSlot(id)),
};

interface FixedPlanOptions {
  getContent?: (week: number, weekday: number) => SessionContent;
  equipment?: Equipment[];
  startDate?: CalendarDate;
  targetDate?: CalendarDate;
}

function listStartingLoads(sessions: readonly SessionContent[]): StartingLoad[] {
  const exerciseIds = new Set(sessions.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)));
  return [...exerciseIds]
    .map(getExercise)
    .filter(hasExternalLoad)
    .map((exercise) => ({
      exerciseId: exercise.id,
      workingLoad: {
        load: { value: 60, unit: 'kg' },
        step: getLoadStep(exercise, 'kg'),
        baseTarget: 8,
        targetIncrease: 0,
        isEstimate: true,
      },
    }));
}

/**
 * Returns a phone on Monday 4 January 2027 with a 12-week plan. By default each Monday, Tuesday, Thursday and Saturday
 * has `LIFTING_SESSION` at 60 kg, which makes 60 sets a week.
 */
export async function createFixedPlan(options: FixedPlanOptions = {}): Promise<TestContext> {
  const { getContent = () => LIFTING_SESSION, equipment = [...equipmentValues] } = options;
  const context = await createTestContext({ date: options.startDate });
  const startDate = toQueryContext(context).today;
  const goalSettings = { ...DEFAULT_GOAL, targetDate: options.targetDate ?? DEFAULT_GOAL.targetDate };
  const calendar = buildPlanCalendar(startDate, goalSettings.targetDate);
  const sessions = calendar.weeks.flatMap((week) =>
    listDates(week.startDate, week.endDate)
      .filter((date) => goalSettings.weekdays.includes(getWeekday(date)))
      .map((date) => ({ ...getContent(week.week, getWeekday(date)), date })),
  );
  const goalId = createRandomId();
  const createdAt = context.clock.getNow().toISOString();
  const bodyWeight = { value: 78, unit: 'kg' } as const;

  await runWithRules(context, async (transaction) => {
    await writeSettings(transaction, { ...DEFAULT_SETTINGS, equipment });
    await writeBodyWeight(transaction, startDate, bodyWeight);
    await transaction.saveRecord('goal', { ...goalSettings, id: goalId, startDate, status: 'active', createdAt });
    await transaction.saveRecord('planBaseline', {
      ...calendar,
      id: createRandomId(),
      goalId,
      effectiveDate: startDate,
      goalSettings,
      athlete: {
        sex: 'male',
        experience: 'intermediate',
        units: 'metric',
        bodyWeight,
        equipment: [...equipment].sort(),
      },
      sessions,
      startingLoads: listStartingLoads(sessions),
      notices: [],
      createdAt,
    });
  });
  return context;
}

/** Returns the session with the original date `date`. */
export async function findSession(context: CommandContext, date: CalendarDate): Promise<PlanSession> {
  const session = (await requirePlan(context)).sessions.find(({ originalDate }) => originalDate === date);
  if (!session) throw new Error(`no session has originalDate ${date}`);
  return session;
}

export async function findPlanWeek(context: CommandContext, weekNumber: number): Promise<PlanWeek> {
  const week = (await requirePlan(context)).weeks.find((other) => other.week === weekNumber);
  if (!week) throw new Error(`the plan has no week ${weekNumber}`);
  return week;
}

/** Performs the next sessions on their dates, one per outcome. A number is an effort. */
export async function performNext(context: TestContext, ...outcomes: (SessionOutcome | number)[]): Promise<void> {
  for (const outcome of outcomes) {
    const { nextSession } = await requirePlan(context);
    if (!nextSession) throw new Error('the plan has no session left');
    await performSession(context, nextSession, typeof outcome === 'number' ? { effort: outcome } : outcome);
  }
}

/** Returns the log's entries of `rule`, oldest scope first. */
export async function listEntries(context: CommandContext, rule: AdjustmentRule): Promise<LogEntry[]> {
  const entries = (await loadAdjustmentLog(toQueryContext(context))).filter(
    ({ adjustment }) => adjustment.rule === rule,
  );
  return sortBy(entries, ({ adjustment }) => adjustment.scopeDate);
}
