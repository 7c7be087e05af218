import type { LoggedSet, Prescription, SessionLog } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import type { QueryContext, RecordReader } from '@/database';
import { buildAdjustmentLog } from '@/domain/adaptation/adjustmentLog';
import { applyAdjustments } from '@/domain/adaptation/AdjustedPlan';
import { buildPlanSession, buildPlanView, type PlanViewInput } from '@/domain/adaptation/buildPlanView';
import { listMoveDates } from '@/domain/adaptation/moveDates';
import type { LogEntry, PlanSession, PlanView } from '@/domain/adaptation/planView';
import { listPainEpisodes, listRestrictedAreas } from '@/domain/adaptation/restrictions';
import { parseSessionId } from '@/domain/adaptation/sessionId';
import { listExerciseIds, listSubstitutes, type SubstituteConstraints } from '@/domain/adaptation/substitutes';
import { isPerformedSet, TrainingHistory } from '@/domain/adaptation/TrainingHistory';
import type { CalendarDate } from '@/domain/calendar';
import { worksMuscle, type Exercise } from '@/domain/exercise';
import { loadGoals, loadPlanViewInput } from './records';

export { loadCurrentGoal } from './records';

export interface SessionDetail {
  session: PlanSession;
  /** Warm-up sets first, then by set index. */
  sets: LoggedSet[];
  /** The working sets of the last earlier session that had each exercise at the same intensity, by exercise id. */
  previousSets: Map<string, LoggedSet[]>;
}

/** Returns the plan of `goalId`, or else of the current goal, which can be completed. */
export async function loadPlan(context: QueryContext, goalId?: string): Promise<PlanView | null> {
  const input = await loadPlanViewInput(context, goalId);
  return input && buildPlanView(input);
}

async function loadSessionSets(reader: RecordReader, sessionId: string): Promise<LoggedSet[]> {
  const sets = await reader.listRecords('loggedSet', { sessionId });
  return sets.sort(
    (first, second) => Number(second.isWarmUp) - Number(first.isWarmUp) || first.setIndex - second.setIndex,
  );
}

/** Returns the logs of the goal before `goalId`, in performed order. */
async function loadPreviousGoalLogs(reader: RecordReader, goalId: string): Promise<readonly SessionLog[]> {
  const goals = await loadGoals(reader);
  const previousGoal = goals[goals.findIndex(({ id }) => id === goalId) - 1];
  const sessionLog = previousGoal ? await reader.listRecords('sessionLog', { goalId: previousGoal.id }) : [];
  return new TrainingHistory({ sessionLog }).logs;
}

function findLoadPercent({ exercises }: Prescription, exerciseId: string): number | undefined {
  return exercises.find((exercise) => exercise.exerciseId === exerciseId)?.loadPercent;
}

/** Returns each exercise's performed sets in the last of `logs` that has any at the `loadPercent` of `current`. */
async function loadLastSets(
  reader: RecordReader,
  logs: readonly SessionLog[],
  current: Prescription,
  exerciseIds: readonly string[],
): Promise<Map<string, LoggedSet[]>> {
  const lastSets = new Map<string, LoggedSet[]>();
  for (const { sessionId, prescription } of [...logs].reverse()) {
    if (lastSets.size === exerciseIds.length) break;
    const missingIds = listExerciseIds(prescription).filter(
      (id) =>
        exerciseIds.includes(id) &&
        !lastSets.has(id) &&
        findLoadPercent(prescription, id) === findLoadPercent(current, id),
    );
    if (missingIds.length === 0) continue;
    const sessionSets = (await loadSessionSets(reader, sessionId)).filter(isPerformedSet);
    for (const exerciseId of missingIds) {
      const sets = sessionSets.filter((set) => set.exerciseId === exerciseId);
      if (sets.length > 0) lastSets.set(exerciseId, sets);
    }
  }
  return lastSets;
}

/** Looks through the goal's earlier sessions, and through the previous goal's for an exercise that they lack. */
async function loadPreviousSets(
  reader: RecordReader,
  { goal, history: { logs } }: PlanViewInput,
  { log, prescription }: PlanSession,
): Promise<Map<string, LoggedSet[]>> {
  const exerciseIds = listExerciseIds(prescription);
  const lastSets = await loadLastSets(reader, log ? logs.slice(0, logs.indexOf(log)) : logs, prescription, exerciseIds);
  const missingIds = exerciseIds.filter((id) => !lastSets.has(id));
  if (missingIds.length === 0) return lastSets;
  return new Map([
    ...lastSets,
    ...(await loadLastSets(reader, await loadPreviousGoalLogs(reader, goal.id), prescription, missingIds)),
  ]);
}

export async function loadSession(context: QueryContext, sessionId: string): Promise<SessionDetail | null> {
  const { reader } = context;
  const input = await loadPlanViewInput(context, parseSessionId(sessionId).goalId);
  const session = input && buildPlanSession(input, sessionId);
  if (!session) return null;
  return {
    session,
    sets: await loadSessionSets(reader, sessionId),
    previousSets: await loadPreviousSets(reader, input, session),
  };
}

/** Returns what a substitute in `session` must satisfy. */
export function getSubstituteConstraints(
  { history, adjustments }: PlanViewInput,
  session: PlanSession,
): SubstituteConstraints {
  return {
    catalog: EXERCISE_CATALOG,
    athlete: applyAdjustments(history.listRecords('planBaseline'), adjustments).baseline.athlete,
    restrictedAreas: listRestrictedAreas(listPainEpisodes(history), session.date),
    usedIds: listExerciseIds(session.prescription),
  };
}

/** Lists the substitutes for an exercise of a session, best match first. */
export async function loadSwapOptions(
  context: QueryContext,
  { sessionId, exerciseId }: { sessionId: string; exerciseId: string },
): Promise<Exercise[]> {
  const input = await loadPlanViewInput(context, parseSessionId(sessionId).goalId);
  const session = input && buildPlanSession(input, sessionId);
  const exercise = EXERCISE_CATALOG.get(exerciseId);
  if (!session || !exercise) return [];
  const substitutes = listSubstitutes(exercise, getSubstituteConstraints(input, session));
  // The catalog also lists substitutes for other muscles, which only a restriction falls back on.
  return substitutes.filter((other) => other.measure === 'cardio' || worksMuscle(other, exercise.primaryMuscle));
}

export async function loadMoveDates(context: QueryContext, sessionId: string): Promise<CalendarDate[]> {
  const plan = await loadPlan(context);
  const session = plan?.sessions.find(({ id }) => id === sessionId);
  return plan && session ? listMoveDates(plan, session, context.today) : [];
}

/** Returns the log of `goalId`, or else of the current goal, newest first. `week` keeps one week's entries. */
export async function loadAdjustmentLog(
  context: QueryContext,
  { week, goalId }: { week?: number; goalId?: string } = {},
): Promise<LogEntry[]> {
  const input = await loadPlanViewInput(context, goalId);
  if (!input) return [];
  const { baseline } = applyAdjustments(input.history.listRecords('planBaseline'), input.adjustments);
  const entries = buildAdjustmentLog(input.adjustments, baseline.weeks);
  return week === undefined ? entries : entries.filter(({ weeks }) => weeks.includes(week));
}

/** Returns the entry that has a revision with `adjustmentId`. */
export async function loadLogEntry(context: QueryContext, adjustmentId: string): Promise<LogEntry | null> {
  const revision = await context.reader.getRecord('adjustment', adjustmentId);
  if (!revision) return null;
  const entries = await loadAdjustmentLog(context, { goalId: revision.goalId });
  return (
    entries.find(({ adjustment }) => adjustment.rule === revision.rule && adjustment.scopeKey === revision.scopeKey) ??
    null
  );
}
