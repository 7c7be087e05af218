import type {
  EnduranceChange,
  ExerciseChange,
  LoadChange,
  PlanChange,
  VolumeComparison,
  WorkingLoad,
} from '@/api/schema.gen';
import { getExercise } from '@/catalog/exercises';
import type { WordingContext } from './context';

export interface Comparison {
  before: string;
  after: string;
}

export function formatComparison({ before, after }: Comparison): string {
  return before === after ? after : `${before} → ${after}`;
}

export function filterChanges<Type extends PlanChange['type']>(
  changes: readonly PlanChange[],
  type: Type,
): Extract<PlanChange, { type: Type }>[] {
  return changes.filter((change): change is Extract<PlanChange, { type: Type }> => change.type === type);
}

/** Compares what was lifted with the next prescription, by load, by reps or seconds, or by both when both change. */
export function compareLoad(change: LoadChange, { t, format }: WordingContext): Comparison {
  const { exerciseId, before, after, performedLoad } = change;
  const getTarget = ({ baseTarget, targetIncrease }: WorkingLoad): number => baseTarget + targetIncrease;
  const isTimed = getExercise(exerciseId).measure === 'seconds';
  const performed = { ...before, load: performedLoad ?? before.load };
  const isSameLoad = performed.load?.value === after.load?.value;
  const isSameTarget = getTarget(before) === getTarget(after);

  function formatLevel(level: WorkingLoad): string {
    const count = getTarget(level);
    if (!level.load || (isSameLoad && !isSameTarget))
      return isTimed ? format.quantity(count, 's') : t('reps', { count });
    const weight = format.weight(level.load);
    return isSameTarget ? weight : `${weight} × ${count}`;
  }
  return { before: formatLevel(performed), after: formatLevel(after) };
}

export function compareExercise(
  { before, after }: ExerciseChange | EnduranceChange,
  { t, training }: WordingContext,
): Comparison {
  return {
    before: training.exerciseName(before.exerciseId),
    after: after ? training.exerciseName(after.exerciseId) : t('omitted'),
  };
}

/** Returns the totals that differ: sets, then minutes of running or cardio. */
export function compareVolumes(volume: VolumeComparison, { t, format }: WordingContext): Comparison[] {
  return [
    {
      before: t('training:setCount', { count: volume.setCountBefore }),
      after: t('training:setCount', { count: volume.setCountAfter }),
    },
    { before: format.minutes(volume.minutesBefore), after: format.minutes(volume.minutesAfter) },
  ].filter(({ before, after }) => before !== after);
}

export function listLoadChips(changes: readonly LoadChange[], context: WordingContext): string[] {
  return changes.flatMap((change) => {
    const comparison = compareLoad(change, context);
    if (comparison.before === comparison.after) return [];
    return `${context.training.exerciseName(change.exerciseId)}: ${formatComparison(comparison)}`;
  });
}

export function listSwapChips(changes: readonly PlanChange[], context: WordingContext): string[] {
  const swaps = [...filterChanges(changes, 'endurance'), ...filterChanges(changes, 'exercise')];
  return [...new Set(swaps.map((change) => formatComparison(compareExercise(change, context))))];
}
