import type { UnitSystem, Weight } from '@/api/schema.gen';

export type WeightUnit = Weight['unit'];

export const GRAMS_PER_POUND = 453.59237;
export const GRAMS_PER_OUNCE = GRAMS_PER_POUND / 16;
const GRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1000, lb: GRAMS_PER_POUND };
const METERS_PER_MILE = 1609.344;
export const CENTIMETERS_PER_INCH = 2.54;

export function getWeightUnit(units: UnitSystem): WeightUnit {
  return units === 'metric' ? 'kg' : 'lb';
}

/** Returns the meters in one kilometer or one mile. */
export function getMetersPerDistanceUnit(units: UnitSystem): number {
  return units === 'metric' ? 1000 : METERS_PER_MILE;
}

/** Returns whole grams, for comparing and scaling weights without floating-point error. */
export function toGrams(weight: Weight): number {
  return Math.round(weight.value * GRAMS_PER_UNIT[weight.unit]);
}

export function toKilograms(weight: Weight): number {
  return toGrams(weight) / 1000;
}

/** Returns `weight` unchanged if it is already in `unit`, and otherwise converted to one decimal place. */
export function convertWeight(weight: Weight, unit: WeightUnit): Weight {
  if (weight.unit === unit) return weight;
  return { value: Math.round((toGrams(weight) / GRAMS_PER_UNIT[unit]) * 10) / 10, unit };
}
