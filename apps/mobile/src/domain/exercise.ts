import type { BodyArea, Equipment, Experience } from '@/api/schema.gen';

import type { LocalizedText } from './localizedText';

/** The values are the region names of the body map and of the clip renderer's muscle outlines. */
export const MUSCLES = [
  'chest',
  'lats',
  'upperBack',
  'traps',
  'lowerBack',
  'frontDelts',
  'sideDelts',
  'rearDelts',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'glutes',
  'quadriceps',
  'hamstrings',
  'adductors',
  'calves',
] as const;

export type Muscle = (typeof MUSCLES)[number];

export type MovementPattern =
  | 'squat'
  | 'lunge'
  | 'hinge'
  | 'hip_extension'
  | 'hip_abduction'
  | 'knee_extension'
  | 'knee_flexion'
  | 'calf_raise'
  | 'horizontal_push'
  | 'vertical_push'
  | 'chest_fly'
  | 'lateral_raise'
  | 'elbow_extension'
  | 'horizontal_pull'
  | 'vertical_pull'
  | 'reverse_fly'
  | 'shrug'
  | 'elbow_flexion'
  | 'trunk_flexion'
  | 'trunk_stability'
  | 'conditioning'
  | 'cardio';

/** What a set records: repetitions, a hold or work time, or the duration and distance of continuous cardio. */
export type ExerciseMeasure = 'reps' | 'seconds' | 'cardio';

/** What sets the load and its step. `stack` is a machine or a cable. `band` and `bodyweight` have no load. */
export type LoadType = 'barbell' | 'dumbbell' | 'stack' | 'kettlebell' | 'band' | 'bodyweight';

export interface Exercise {
  /** Stored in plans and logs, so it never changes. */
  readonly id: string;
  readonly name: LocalizedText;
  readonly cues: readonly LocalizedText[];
  readonly primaryMuscle: Muscle;
  readonly secondaryMuscles: readonly Muscle[];
  readonly stressedAreas: readonly BodyArea[];
  /** Every item is required. `barbell` includes plates and a rack. */
  readonly equipment: readonly Equipment[];
  readonly pattern: MovementPattern;
  /** Best match first. */
  readonly substituteIds: readonly string[];
  readonly measure: ExerciseMeasure;
  readonly loadType: LoadType;
  /** The experience levels for which a generated plan prefers the exercise. Anyone can swap to it. */
  readonly suitedExperience: readonly Experience[];
  /** Whether the target applies to each side in turn. */
  readonly isUnilateral: boolean;
  /**
   * A cautious load for 8 repetitions by an intermediate man, as a percentage of body weight, per dumbbell or
   * kettlebell. It is 0 for an exercise without a load.
   */
  readonly firstLoadPercent: number;
  /** The highest repetition target of a generated plan, for exercises in which few people can do more. */
  readonly maxTargetReps?: number;
  /** The next step for an exercise without a load, once the top of its range is reached. */
  readonly harderVariationId?: string;
}

/** Exercises by id. Within a movement pattern, the iteration order is the order of preference for a plan. */
export type ExerciseCatalog = ReadonlyMap<string, Exercise>;

export function hasExternalLoad(exercise: Exercise): boolean {
  return exercise.loadType !== 'bodyweight' && exercise.loadType !== 'band';
}

export function hasRequiredEquipment(exercise: Exercise, equipment: readonly Equipment[]): boolean {
  return exercise.equipment.every((item) => equipment.includes(item));
}

export function worksMuscle(exercise: Exercise, muscle: Muscle): boolean {
  return exercise.primaryMuscle === muscle || exercise.secondaryMuscles.includes(muscle);
}

export function stressesAnyArea(exercise: Exercise, areas: readonly BodyArea[]): boolean {
  return exercise.stressedAreas.some((area) => areas.includes(area));
}

/** Returns the exercise with `exerciseId`, and throws if `catalog` has none. */
export function requireExercise(catalog: ExerciseCatalog, exerciseId: string): Exercise {
  const exercise = catalog.get(exerciseId);
  if (!exercise) throw new Error(`exerciseId "${exerciseId}" is not in the exercise catalog`);
  return exercise;
}
