import type { Adjustment, BodyArea, GoalSettings, SessionLog, Settings } from '@/api/schema.gen';
import { equipmentValues } from '@/api/schema.gen';
import { toQueryContext, type CommandContext } from '@/database';
import type { PlanView } from '@/domain/adaptation/planView';
import { createGoal, finishSession, logSet, saveCheckIn, startSession } from '@/features/training/commands';
import { loadPlan } from '@/features/training/queries';
import type { TestContext } from './createTestContext';

const DEFAULT_RATING = 7;
const DEFAULT_PACE_SECONDS_PER_KM = 360;
const SESSION_HOUR = 18;
const SESSION_MILLISECONDS = 55 * 60_000;

export const DEFAULT_SETTINGS: Settings = {
  sex: 'male',
  birthYear: 1992,
  heightCm: 178,
  experience: 'intermediate',
  equipment: [...equipmentValues],
  dietType: 'omnivore',
  units: 'metric',
};
export const DEFAULT_BODY_KILOGRAMS = 78;

/** Twelve weeks from the test clock's default date, on Monday, Tuesday, Thursday and Saturday. */
export const DEFAULT_GOAL: GoalSettings = {
  type: 'muscle_gain',
  targetDate: '2027-03-28',
  weekdays: [1, 2, 4, 6],
  sessionMinutes: 60,
};

export interface SessionOutcome {
  /** Null finishes the session without a check-in. */
  effort?: number | null;
  pain?: number;
  painAreas?: BodyArea[];
  energy?: number;
  sleep?: number;
  /** The shortfall of each exercise's sets, by set index. */
  missedReps?: readonly number[];
}

export async function requirePlan(context: CommandContext): Promise<PlanView> {
  const plan = await loadPlan(toQueryContext(context));
  if (!plan) throw new Error('the database has no plan');
  return plan;
}

/** Creates a profile and a goal that starts on the clock's date, and returns the plan. */
export async function createTestPlan(
  context: CommandContext,
  goal: Partial<GoalSettings> = {},
  settings: Settings = {},
): Promise<PlanView> {
  await createGoal(context, {
    goal: { ...DEFAULT_GOAL, ...goal },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    bodyWeight: { value: DEFAULT_BODY_KILOGRAMS, unit: 'kg' },
  });
  return requirePlan(context);
}

/** Logs the run or cardio bout and every set of `log` as prescribed, less `missedReps`. */
export async function logPrescribedSets(
  context: CommandContext,
  { sessionId, prescription: { endurance, exercises } }: SessionLog,
  missedReps: readonly number[] = [],
): Promise<void> {
  if (endurance) {
    const durationSeconds = endurance.minutes * 60;
    const distanceMeters = Math.round(
      (durationSeconds / (endurance.paceSecondsPerKm ?? DEFAULT_PACE_SECONDS_PER_KM)) * 1000,
    );
    await logSet(context, {
      sessionId,
      exerciseId: endurance.exerciseId,
      setIndex: 0,
      durationSeconds,
      distanceMeters,
    });
  }
  for (const { exerciseId, setCount, measure, target, load } of exercises) {
    for (let setIndex = 0; setIndex < setCount; setIndex += 1) {
      const amount = Math.max(0, target - (missedReps[setIndex] ?? 0));
      const performed = measure === 'reps' ? { reps: amount } : { durationSeconds: amount };
      await logSet(context, { sessionId, exerciseId, setIndex, load, ...performed });
    }
  }
}

/** Trains a session on the evening of `session.date` through the app's commands, and returns what the check-in did. */
export async function performSession(
  context: TestContext,
  session: { id: string; date: string },
  outcome: SessionOutcome = {},
): Promise<Adjustment[]> {
  const {
    effort = DEFAULT_RATING,
    pain = 1,
    painAreas = [],
    energy = DEFAULT_RATING,
    sleep = DEFAULT_RATING,
  } = outcome;
  context.clock.setDate(session.date, SESSION_HOUR);
  await logPrescribedSets(context, await startSession(context, session.id), outcome.missedReps);
  context.clock.advance(SESSION_MILLISECONDS);
  if (effort === null) return finishSession(context, session.id);
  return saveCheckIn(context, { sessionId: session.id, effort, pain, painAreas, energy, sleep });
}
