import type { Weight } from '@/api/schema.gen';

import { clamp } from '../collections';
import { toGrams, type WeightUnit } from '../units';

/** The largest load that the input field accepts, and so the largest suggestion. */
export const MAX_LOAD: Readonly<Record<WeightUnit, number>> = { kg: 500, lb: 1100 };

export const EPLEY_DIVISOR = 30;

/**
 * Returns `load × numerator / denominator` at the nearest multiple of `step`, from one step to `MAX_LOAD`.
 * It works in integer thousandths, because in floating point 50 × 1.025 rounds to 51 instead of 51.5.
 */
export function scaleLoad(load: Weight, numerator: number, denominator: number, step: number): Weight {
  const stepCount = Math.round((Math.round(load.value * 1000) * numerator) / (Math.round(step * 1000) * denominator));
  return { value: clamp(stepCount * step, step, MAX_LOAD[load.unit]), unit: load.unit };
}

/** Returns Epley's estimate of the one-rep maximum. A single rep is its own maximum. */
export function estimateOneRepMaxKilograms(load: Weight, reps: number): number {
  // Dividing last keeps equal estimates exactly equal.
  return (toGrams(load) * (EPLEY_DIVISOR + (reps === 1 ? 0 : reps))) / (EPLEY_DIVISOR * 1000);
}

/** Converts a load for `fromReps` into the equivalent load for `toReps` by Epley's formula. */
export function convertLoadForReps(load: Weight, fromReps: number, toReps: number, step: number): Weight {
  if (fromReps === toReps) return load;
  return scaleLoad(load, EPLEY_DIVISOR + fromReps, EPLEY_DIVISOR + toReps, step);
}
