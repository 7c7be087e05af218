import type { Exercise, MovementPattern, Muscle } from '../../exercise';

export const MAJOR_MUSCLES = ['chest', 'back', 'shoulders', 'quadriceps', 'hamstrings', 'glutes'] as const;
export type MajorMuscle = (typeof MAJOR_MUSCLES)[number];

const MAJOR_MUSCLE_OF: Partial<Record<Muscle, MajorMuscle>> = {
  chest: 'chest',
  lats: 'back',
  upperBack: 'back',
  frontDelts: 'shoulders',
  sideDelts: 'shoulders',
  quadriceps: 'quadriceps',
  hamstrings: 'hamstrings',
  glutes: 'glutes',
};
const SECONDARY_SET_CREDIT = 0.5;
const PULL_BALANCE: Partial<Record<MovementPattern, number>> = {
  horizontal_pull: 1,
  vertical_pull: 1,
  reverse_fly: 1,
  horizontal_push: -1,
  vertical_push: -1,
  chest_fly: -1,
};

export interface MuscleCredit {
  muscle: MajorMuscle;
  credit: number;
}

/** Returns what one set of `exercise` counts for each major muscle that it trains. */
export function listMuscleCredits(exercise: Exercise): MuscleCredit[] {
  if (exercise.pattern === 'conditioning') return [];
  return MAJOR_MUSCLES.flatMap((muscle) => {
    if (MAJOR_MUSCLE_OF[exercise.primaryMuscle] === muscle) return [{ muscle, credit: 1 }];
    const isSecondary = exercise.secondaryMuscles.some((other) => MAJOR_MUSCLE_OF[other] === muscle);
    return isSecondary ? [{ muscle, credit: SECONDARY_SET_CREDIT }] : [];
  });
}

/** Returns 1 for a pulling exercise, -1 for a pushing one and 0 for any other. */
export function getPullBalance(exercise: Exercise): number {
  return PULL_BALANCE[exercise.pattern] ?? 0;
}
