import type { Experience, Weight, WorkingLoad } from '@/api/schema.gen';

import type { Exercise } from '../exercise';
import { convertWeight, type WeightUnit } from '../units';
import { EMPTY_BAR, PLATE_PAIR_STEP } from './firstLoad';
import { convertLoadForReps, scaleLoad } from './loadArithmetic';

const ATTEMPT_PERCENTS = [90, 96, 102];
const NOVICE_TEST_REPS = 3;
const NON_BARBELL_TEST_REPS = 5;

export interface Attempt {
  load: Weight;
  reps: number;
}

/** Returns up to three rising attempts for a tested lift, and none for an exercise that is tested by repetitions. */
export function planAttempts(
  exercise: Exercise,
  workingLoad: WorkingLoad | undefined,
  experience: Experience,
  unit: WeightUnit,
): Attempt[] {
  if (!workingLoad?.load || !workingLoad.step) return [];
  const isBarbell = exercise.loadType === 'barbell';
  const barbellReps = experience === 'novice' ? NOVICE_TEST_REPS : 1;
  const reps = isBarbell ? barbellReps : NON_BARBELL_TEST_REPS;
  const load = isBarbell ? convertWeight(workingLoad.load, unit) : workingLoad.load;
  const step = isBarbell ? PLATE_PAIR_STEP[unit] : workingLoad.step;
  const minimum = isBarbell ? EMPTY_BAR[unit] : step;

  const bestLoad = convertLoadForReps(load, workingLoad.baseTarget + workingLoad.targetIncrease, reps, step);
  const values = ATTEMPT_PERCENTS.map((percent) => Math.max(minimum, scaleLoad(bestLoad, percent, 100, step).value));
  return [...new Set(values)].map((value) => ({ load: { value, unit: load.unit }, reps }));
}
