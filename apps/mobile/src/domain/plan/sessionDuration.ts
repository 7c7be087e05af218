import type { ExerciseSlot, SessionContent } from '@/api/schema.gen';

import { sumBy } from '../collections';

export const WARM_UP_MINUTES = 6;
export const EMERGENCY_WARM_UP_MINUTES = 2;
const EXERCISE_SETUP_MINUTES = 1;
const SET_WORK_MINUTES = 0.75;

type TimedSlot = Pick<ExerciseSlot, 'setCount' | 'restSeconds'>;

export function calculateSetMinutes(restSeconds: number): number {
  return SET_WORK_MINUTES + restSeconds / 60;
}

/** Returns the minutes that `slots` take, setup and rests included. */
export function calculateExerciseMinutes(slots: readonly TimedSlot[]): number {
  return sumBy(slots, (slot) => EXERCISE_SETUP_MINUTES + slot.setCount * calculateSetMinutes(slot.restSeconds));
}

export function countSets(slots: readonly Pick<ExerciseSlot, 'setCount'>[]): number {
  return sumBy(slots, ({ setCount }) => setCount);
}

/** Returns a session's length, rounded up. A run or cardio bout takes the place of the warm-up. */
export function estimateSessionMinutes({ titleCode, exercises, endurance }: SessionContent): number {
  if (exercises.length === 0) return endurance?.minutes ?? 0;
  if (titleCode === 'emergency') {
    // There is no equipment to set up.
    const setMinutes = sumBy(exercises, (slot) => slot.setCount * calculateSetMinutes(slot.restSeconds));
    return Math.ceil(EMERGENCY_WARM_UP_MINUTES + setMinutes);
  }
  return Math.ceil((endurance?.minutes ?? WARM_UP_MINUTES) + calculateExerciseMinutes(exercises));
}
