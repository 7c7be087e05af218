import type { ExerciseSlot, Experience } from '@/api/schema.gen';

import { type Exercise, hasExternalLoad } from '../exercise';

export type TargetRange = readonly [target: number, maxTarget: number];

// Without a load to convert, the target stays the same in every phase and rises only through progression.
const UNLOADED_REPS: Readonly<Record<Experience, TargetRange>> = {
  novice: [10, 15],
  intermediate: [12, 20],
  advanced: [15, 20],
};
const TIMED_SECONDS: Readonly<Record<Experience, TargetRange>> = {
  novice: [20, 45],
  intermediate: [30, 60],
  advanced: [45, 75],
};

interface SlotOptions {
  experience: Experience;
  setCount: number;
  restSeconds: number;
  /** The range for an exercise with an external load. */
  loadedReps?: TargetRange;
}

function selectRange(exercise: Exercise, { experience, loadedReps }: SlotOptions): TargetRange {
  if (exercise.measure === 'seconds') return TIMED_SECONDS[experience];
  const [target, maxTarget] = loadedReps && hasExternalLoad(exercise) ? loadedReps : UNLOADED_REPS[experience];
  const excess = Math.max(0, target - (exercise.maxTargetReps ?? target));
  return [target - excess, maxTarget - excess];
}

export function createExerciseSlot(exercise: Exercise, options: SlotOptions): ExerciseSlot {
  const [target, maxTarget] = selectRange(exercise, options);
  return {
    exerciseId: exercise.id,
    setCount: options.setCount,
    measure: exercise.measure === 'seconds' ? 'seconds' : 'reps',
    target,
    maxTarget,
    restSeconds: options.restSeconds,
  };
}
