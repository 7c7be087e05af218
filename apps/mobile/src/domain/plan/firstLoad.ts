import type { Athlete, Experience, WorkingLoad } from '@/api/schema.gen';

import { type Exercise, hasExternalLoad, type Muscle } from '../exercise';
import { convertWeight, getWeightUnit, toKilograms, type WeightUnit } from '../units';
import { EPLEY_DIVISOR } from './loadArithmetic';

type UnitValues = Readonly<Record<WeightUnit, number>>;

const REFERENCE_REPS = 8;
// Strength does not keep pace with body weight above this.
const MAX_REFERENCE_KILOGRAMS = 90;
const EXPERIENCE_PERCENT: Readonly<Record<Experience, number>> = { novice: 65, intermediate: 100, advanced: 130 };
const FEMALE_PERCENT = { lowerBody: 75, upperBody: 65 };
const LOWER_BODY_MUSCLES: readonly Muscle[] = ['glutes', 'quadriceps', 'hamstrings', 'adductors', 'calves'];

export const EMPTY_BAR: UnitValues = { kg: 20, lb: 45 };
export const PLATE_PAIR_STEP: UnitValues = { kg: 2.5, lb: 5 };
const BARBELL_STEP: UnitValues = { kg: 0.5, lb: 2.5 };
const DUMBBELL_STEP: UnitValues = { kg: 2, lb: 5 };
const KETTLEBELL_STEP: UnitValues = { kg: 4, lb: 5 };
const CABLE_STEP: UnitValues = { kg: 2.5, lb: 5 };
const MACHINE_STEP: UnitValues = { kg: 5, lb: 10 };

/** Returns the smallest change of load that the exercise's equipment allows, in `unit`. */
export function getLoadStep(exercise: Exercise, unit: WeightUnit): number {
  switch (exercise.loadType) {
    case 'dumbbell':
      return DUMBBELL_STEP[unit];
    case 'kettlebell':
      return KETTLEBELL_STEP[unit];
    case 'stack':
      return (exercise.equipment.includes('cable') ? CABLE_STEP : MACHINE_STEP)[unit];
    default:
      return BARBELL_STEP[unit];
  }
}

/** Returns the unrounded first load for 8 repetitions, in kilograms. */
export function estimateReferenceKilograms(exercise: Exercise, athlete: Athlete): number {
  const region = LOWER_BODY_MUSCLES.includes(exercise.primaryMuscle) ? 'lowerBody' : 'upperBody';
  const sexPercent = athlete.sex === 'female' ? FEMALE_PERCENT[region] : 100;
  const bodyKilograms = Math.min(toKilograms(athlete.bodyWeight), MAX_REFERENCE_KILOGRAMS);
  return (bodyKilograms * exercise.firstLoadPercent * EXPERIENCE_PERCENT[athlete.experience] * sexPercent) / 100 ** 3;
}

/** Returns a cautious load for `baseTarget` repetitions, rounded down to one that the equipment can be set to. */
export function estimateFirstLoad(exercise: Exercise, athlete: Athlete, baseTarget: number): WorkingLoad {
  if (!hasExternalLoad(exercise)) return { baseTarget, targetIncrease: 0 };

  const unit = getWeightUnit(athlete.units);
  const repFactor = (EPLEY_DIVISOR + REFERENCE_REPS) / (EPLEY_DIVISOR + baseTarget);
  const estimate = convertWeight(
    { value: estimateReferenceKilograms(exercise, athlete) * repFactor, unit: 'kg' },
    unit,
  );
  const step = getLoadStep(exercise, unit);
  const [minimum, increment] =
    exercise.loadType === 'barbell' ? [EMPTY_BAR[unit], PLATE_PAIR_STEP[unit]] : [step, step];
  const value = Math.max(minimum, Math.floor(estimate.value / increment) * increment);
  return { load: { value, unit }, step, baseTarget, targetIncrease: 0, isEstimate: true };
}
