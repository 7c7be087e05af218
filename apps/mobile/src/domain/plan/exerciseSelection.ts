import type { Athlete } from '@/api/schema.gen';

import { groupBy } from '../collections';
import {
  type Exercise,
  type ExerciseCatalog,
  hasExternalLoad,
  hasRequiredEquipment,
  type MovementPattern,
} from '../exercise';
import { EMPTY_BAR, estimateReferenceKilograms } from './firstLoad';

// A few variations that return are easier to progress than many that do not.
const MAX_VARIATION_COUNT = 3;
const TRUNK_PATTERNS: readonly MovementPattern[] = ['trunk_stability', 'trunk_flexion', 'conditioning'];

/** The exercises that a plan uses for each movement pattern, best first. */
export type ExercisePools = ReadonlyMap<MovementPattern, readonly Exercise[]>;

function isSuitable(exercise: Exercise, athlete: Athlete): boolean {
  return (
    hasRequiredEquipment(exercise, athlete.equipment) &&
    exercise.suitedExperience.includes(athlete.experience) &&
    (exercise.loadType !== 'barbell' || estimateReferenceKilograms(exercise, athlete) >= EMPTY_BAR.kg)
  );
}

function isHighResistance(exercise: Exercise): boolean {
  return hasExternalLoad(exercise) || exercise.equipment.includes('pull_up_bar');
}

/** Keeps interchangeable exercises: the same primary muscle, and no floor variation when weights are at hand. */
function selectVariations(pattern: MovementPattern, exercises: readonly Exercise[]): readonly Exercise[] {
  if (TRUNK_PATTERNS.includes(pattern)) return exercises.filter(({ primaryMuscle }) => primaryMuscle !== 'lowerBack');
  const preferred = exercises.some(isHighResistance) ? exercises.filter(isHighResistance) : exercises;
  return preferred
    .filter(({ primaryMuscle }) => primaryMuscle === preferred[0]?.primaryMuscle)
    .slice(0, MAX_VARIATION_COUNT);
}

export function buildExercisePools(catalog: ExerciseCatalog, athlete: Athlete): ExercisePools {
  const suitable = [...catalog.values()].filter((exercise) => isSuitable(exercise, athlete));
  const groups = [...groupBy(suitable, ({ pattern }) => pattern)];
  return new Map(groups.map(([pattern, exercises]) => [pattern, selectVariations(pattern, exercises)]));
}

/** Returns the variation at `variationIndex`, or the next one outside `usedIds`, of the first pattern that has one. */
export function selectExercise(
  pools: ExercisePools,
  patterns: readonly MovementPattern[],
  variationIndex: number,
  usedIds: readonly string[],
): Exercise | undefined {
  for (const pattern of patterns) {
    const pool = pools.get(pattern) ?? [];
    for (let offset = 0; offset < pool.length; offset += 1) {
      const exercise = pool[(variationIndex + offset) % pool.length];
      if (exercise && !usedIds.includes(exercise.id)) return exercise;
    }
  }
  return undefined;
}
