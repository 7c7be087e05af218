import { type Exercise, type ExerciseCatalog, requireExercise } from '@/domain/exercise';

import { ARM_EXERCISES } from './arm';
import { BACK_EXERCISES } from './back';
import { CARDIO_EXERCISES } from './cardio';
import { CHEST_EXERCISES } from './chest';
import { HIP_DOMINANT_EXERCISES } from './hipDominant';
import { KNEE_DOMINANT_EXERCISES } from './kneeDominant';
import { LEG_ISOLATION_EXERCISES } from './legIsolation';
import { SHOULDER_EXERCISES } from './shoulder';
import { TRUNK_EXERCISES } from './trunk';

/** Within a movement pattern, a plan prefers the exercise that is listed first. */
export const EXERCISES: readonly Exercise[] = [
  ...KNEE_DOMINANT_EXERCISES,
  ...HIP_DOMINANT_EXERCISES,
  ...LEG_ISOLATION_EXERCISES,
  ...CHEST_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...BACK_EXERCISES,
  ...ARM_EXERCISES,
  ...TRUNK_EXERCISES,
  ...CARDIO_EXERCISES,
];

export const EXERCISE_CATALOG: ExerciseCatalog = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns the exercise with `exerciseId`, and throws if there is none. */
export function getExercise(exerciseId: string): Exercise {
  return requireExercise(EXERCISE_CATALOG, exerciseId);
}
