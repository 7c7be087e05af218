import type { Adjustment, ExerciseSwap, Prescription, SessionLog } from '@/api/schema.gen';
import { EXERCISE_CATALOG } from '@/catalog/exercises';
import { toQueryContext, type CommandContext } from '@/database';
import { applyAdjustments } from '@/domain/adaptation/AdjustedPlan';
import { buildPlanView, type PlanViewInput } from '@/domain/adaptation/buildPlanView';
import { resolveExercise } from '@/domain/adaptation/resolvePrescription';
import { createEnduranceChange, createExerciseChange, isAllowedSubstitute } from '@/domain/adaptation/substitutes';
import type { Exercise } from '@/domain/exercise';
import { createNaturalId } from '@/domain/recordId';
import { appendAdjustments, deleteRuleRecord } from '../evaluation';
import { getSubstituteConstraints } from '../queries';
import { TrainingError } from '../TrainingError';
import { getTimestampAfter, requireActiveGoalInput, requireSession } from './preconditions';

type SwapInput = Pick<ExerciseSwap, 'sessionId' | 'exerciseId' | 'replacementId' | 'scope'>;

/** Returns the frozen prescription of `log` with `replacement`, at that exercise's own load. */
function swapInPrescription(
  { sessionId: id, date, prescription }: SessionLog,
  exerciseId: string,
  replacement: Exercise,
  { history, adjustments }: PlanViewInput,
): Prescription {
  const { endurance } = prescription;
  if (endurance?.exerciseId === exerciseId) {
    const { after, titleCode = prescription.titleCode } = createEnduranceChange({ id, date }, endurance, replacement);
    return { ...prescription, titleCode, endurance: after };
  }
  const plan = applyAdjustments(history.listRecords('planBaseline'), adjustments);
  const exercises = prescription.exercises.map((exercise) => {
    if (exercise.exerciseId !== exerciseId) return exercise;
    const slot = { ...exercise, target: exercise.baseTarget };
    const { after = slot, startingLoad } = createExerciseChange({ id, date }, slot, replacement, plan.baseline.athlete);
    const load = plan.getLoad(replacement.id, date) ?? (startingLoad && { workingLoad: startingLoad });
    return resolveExercise({ ...after, slotId: exercise.slotId }, load);
  });
  return { ...prescription, exercises };
}

/** Swaps an exercise for one session or from now on. It is the one change that a session in progress accepts. */
export function swapExercise(context: CommandContext, swap: SwapInput): Promise<Adjustment[]> {
  const { sessionId, exerciseId, replacementId, scope } = swap;
  return context.database.runTransaction(async (transaction) => {
    const input = await requireActiveGoalInput(toQueryContext(context, transaction));
    const session = requireSession(buildPlanView(input), sessionId);
    const { log } = session;
    if (log?.finishedAt) throw new TrainingError('session_started', `sessionId "${sessionId}" is finished`);

    const constraints = getSubstituteConstraints(input, session);
    const hasExercise = constraints.usedIds.includes(exerciseId);
    const isRepeat = !hasExercise && constraints.usedIds.includes(replacementId);
    if (isRepeat) return [];
    const exercise = EXERCISE_CATALOG.get(exerciseId);
    const replacement = EXERCISE_CATALOG.get(replacementId);
    if (!hasExercise || !exercise || !replacement || !isAllowedSubstitute(exercise, replacement, constraints)) {
      throw new TrainingError(
        'exercise_unavailable',
        `replacementId "${replacementId}" cannot replace exerciseId "${exerciseId}" in sessionId "${sessionId}"`,
      );
    }

    if (log) {
      const prescription = swapInPrescription(log, exerciseId, replacement, input);
      await transaction.saveRecord('sessionLog', { ...log, prescription });
    }
    const goalId = input.goal.id;
    const earlierSwaps = await transaction.listRecords('exerciseSwap', { goalId, fromDate: input.today });
    const createdAt = getTimestampAfter(
      context.clock,
      earlierSwaps.map((other) => other.createdAt),
    );
    await transaction.saveRecord('exerciseSwap', {
      id: createNaturalId('exerciseSwap', sessionId, exerciseId, createdAt),
      goalId,
      sessionId,
      date: input.today,
      exerciseId,
      replacementId,
      scope,
      createdAt,
    });
    return appendAdjustments(transaction, context.clock, [session.date, session.originalDate]);
  });
}

/** Returns the unstarted sessions of a swap to the exercise that it replaced. */
export function undoSwap(context: CommandContext, swapId: string): Promise<Adjustment[]> {
  return deleteRuleRecord(context, 'exerciseSwap', swapId);
}
