import type { Macros } from '@/api/schema.gen';
import { sumBy } from '../collections';
import { scaleMacros, sumMacros } from './macros';

export const ENERGY_TOLERANCE = 0.1;
export const MIN_PROTEIN_SHARE = 0.9;

export interface AdherenceDay {
  target: Macros | null;
  eaten: Macros;
  meals: readonly { isEaten: boolean }[];
}

export interface NutritionAdherence {
  dayCount: number;
  /** Days with a target on which anything was logged. */
  loggedDayCount: number;
  /** Logged days within 10% of the energy target and with at least 90% of the protein target. */
  onTargetDayCount: number;
  plannedMealCount: number;
  eatenMealCount: number;
  /** Means over the logged days, or null if there is none. */
  meanEaten: Macros | null;
  meanTarget: Macros | null;
}

function isOnTarget({ eaten, target }: { eaten: Macros; target: Macros }): boolean {
  return (
    Math.abs(eaten.kcal - target.kcal) <= target.kcal * ENERGY_TOLERANCE &&
    eaten.proteinG >= target.proteinG * MIN_PROTEIN_SHARE
  );
}

function calculateMeanMacros(macrosList: readonly Macros[]): Macros | null {
  return macrosList.length === 0 ? null : scaleMacros(sumMacros(macrosList), 1 / macrosList.length);
}

/** A day without any log is unknown, not a miss, so it counts toward no mean. */
export function calculateAdherence(days: readonly AdherenceDay[]): NutritionAdherence {
  const loggedDays = days.flatMap(({ eaten, target }) => (target && eaten.kcal > 0 ? { eaten, target } : []));
  return {
    dayCount: days.length,
    loggedDayCount: loggedDays.length,
    onTargetDayCount: loggedDays.filter(isOnTarget).length,
    plannedMealCount: sumBy(days, (day) => day.meals.length),
    eatenMealCount: sumBy(days, (day) => day.meals.filter((meal) => meal.isEaten).length),
    meanEaten: calculateMeanMacros(loggedDays.map((day) => day.eaten)),
    meanTarget: calculateMeanMacros(loggedDays.map((day) => day.target)),
  };
}
