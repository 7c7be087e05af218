import type { BodyArea, Experience, GoalType, SessionContent } from '@/api/schema.gen';

import { clamp } from '../collections';
import { type Exercise, type ExerciseCatalog, type MovementPattern, stressesAnyArea } from '../exercise';
import { createExerciseSlot } from './exerciseSlot';
import { calculateSetMinutes, EMERGENCY_WARM_UP_MINUTES } from './sessionDuration';

const MIN_MINUTES = 10;
const MAX_MINUTES = 20;
const REST_SECONDS = 30;
const MAX_EXERCISE_COUNT = 5;
const MIN_SETS_PER_EXERCISE = 2;
const MAX_SETS_PER_EXERCISE = 6;

const GOAL_PATTERNS: Readonly<Record<GoalType, readonly MovementPattern[]>> = {
  race: ['lunge', 'hip_extension', 'trunk_stability', 'calf_raise', 'hip_abduction'],
  strength: ['squat', 'horizontal_push', 'hinge', 'horizontal_pull', 'trunk_stability'],
  muscle_gain: ['lunge', 'horizontal_push', 'horizontal_pull', 'hip_extension', 'trunk_stability'],
  fat_loss: ['squat', 'horizontal_push', 'conditioning', 'horizontal_pull', 'trunk_stability'],
};

/** These follow the goal's patterns, and so fill the places that restrictions leave. */
const FALLBACK_PATTERNS: readonly MovementPattern[] = [
  'hip_extension',
  'horizontal_push',
  'horizontal_pull',
  'squat',
  'lunge',
  'reverse_fly',
  'trunk_flexion',
  'calf_raise',
  'knee_flexion',
];

interface EmergencyRequest {
  goalType: GoalType;
  experience: Experience;
  restrictedAreas: readonly BodyArea[];
  minutes: number;
  catalog: ExerciseCatalog;
}

function listRoutineExercises({ goalType, experience, restrictedAreas, catalog }: EmergencyRequest): Exercise[] {
  const allowed = [...catalog.values()].filter(
    (exercise) =>
      exercise.equipment.length === 0 &&
      exercise.suitedExperience.includes(experience) &&
      !stressesAnyArea(exercise, restrictedAreas),
  );
  const patterns = new Set([...GOAL_PATTERNS[goalType], ...FALLBACK_PATTERNS]);
  return [...patterns].flatMap((pattern) => allowed.find((exercise) => exercise.pattern === pattern) ?? []);
}

/** Builds 10 to 20 minutes without equipment that suit the goal and stress none of `restrictedAreas`. */
export function buildEmergencyRoutine(request: EmergencyRequest): SessionContent {
  const workMinutes = clamp(request.minutes, MIN_MINUTES, MAX_MINUTES) - EMERGENCY_WARM_UP_MINUTES;
  const totalSetCount = Math.floor(workMinutes / calculateSetMinutes(REST_SECONDS));
  const exerciseCount = Math.min(MAX_EXERCISE_COUNT, Math.floor(totalSetCount / MIN_SETS_PER_EXERCISE));
  const exercises = listRoutineExercises(request).slice(0, exerciseCount);

  return {
    titleCode: 'emergency',
    exercises: exercises.map((exercise, index) =>
      createExerciseSlot(exercise, {
        experience: request.experience,
        setCount: Math.min(MAX_SETS_PER_EXERCISE, Math.ceil((totalSetCount - index) / exercises.length)),
        restSeconds: REST_SECONDS,
      }),
    ),
  };
}
